import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {Services} from '../types';

export function createCrashReporter(): Services['crashReporter'] {
  // A build without the Firebase configuration file has no Firebase app.
  if (getApps().length === 0) {
    return {recordError: error => console.error(error)};
  }
  // Also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();
  return {recordError: error => recordError(crashlytics, error)};
}
