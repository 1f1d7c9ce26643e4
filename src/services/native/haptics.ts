import {trigger} from 'react-native-haptic-feedback';
import type {Services} from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Services['haptics'] = {trigger: kind => trigger(FEEDBACK_TYPES[kind])};
