import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('a build without a Firebase app does not start Crashlytics', () => {
  jest.mocked(getApps).mockReturnValue([]);
  createCrashReporter();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a build with a Firebase app records errors', () => {
  (getApps as jest.Mock).mockReturnValue([{name: '[DEFAULT]'}]);
  const error = new Error('Render failed');
  createCrashReporter().recordError(error);
  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});
