import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import type {Services} from '../types';

export const keepAwake: Services['keepAwake'] = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
