import {AboutScene} from 'scenes/about';
import {DeleteAccountScene} from 'scenes/delete-account';
import {NotificationSettingsScene} from 'scenes/notification-settings';
import {ProfileScene} from 'scenes/profile';
import type {Feature} from '../types';

export type AccountParamList = {
  Profile: undefined;
  About: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
};

export const accountFeature: Feature = {
  screens: {
    Profile: ProfileScene,
    About: AboutScene,
    NotificationSettings: NotificationSettingsScene,
    DeleteAccount: DeleteAccountScene,
  },
};
