import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {checkMultiple, PERMISSIONS, requestNotifications} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({requestAuthorization: jest.fn()}));

const {ANDROID, IOS} = PERMISSIONS;
const checkNativeStatuses = checkMultiple as jest.Mock;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['denied', 'granted', 'granted'],
  ['blocked', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])('on Android, precise %s with approximate %s is %s', async (fine, coarse, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  checkNativeStatuses.mockResolvedValue({
    [ANDROID.ACCESS_FINE_LOCATION]: fine,
    [ANDROID.ACCESS_COARSE_LOCATION]: coarse,
  });
  expect(await permissions.check('location')).toBe(expectedStatus);
});

test('on iOS, Location Services off is not a blocked permission', async () => {
  checkNativeStatuses.mockResolvedValue({[IOS.LOCATION_WHEN_IN_USE]: 'blocked'});
  jest.mocked(Geolocation.requestAuthorization).mockResolvedValue('disabled');
  expect(await permissions.check('location')).toBe('granted');
});

test('on iOS, a refused location permission is blocked', async () => {
  checkNativeStatuses.mockResolvedValue({[IOS.LOCATION_WHEN_IN_USE]: 'blocked'});
  jest.mocked(Geolocation.requestAuthorization).mockResolvedValue('denied');
  expect(await permissions.check('location')).toBe('blocked');
});

test('an unavailable camera is blocked', async () => {
  checkNativeStatuses.mockResolvedValue({[IOS.CAMERA]: 'unavailable'});
  expect(await permissions.check('camera')).toBe('blocked');
});

test('provisional notifications count as granted', async () => {
  jest.mocked(requestNotifications).mockResolvedValue({status: 'limited', settings: {}});
  expect(await permissions.request('notifications')).toBe('granted');
});
