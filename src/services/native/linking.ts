import {Linking} from 'react-native';
import type {LinkingService} from '../types';

export const linking: LinkingService = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? undefined,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
