import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {type GeoPosition, PositionError} from 'react-native-geolocation-service';
import {geolocation} from './geolocation';

jest.mock('react-native-geolocation-service/js/Geolocation', () => ({
  getCurrentPosition: jest.fn(),
}));

const getNativePosition = jest.mocked(Geolocation.getCurrentPosition);
const requestPosition = () => geolocation.getCurrentPosition({timeoutMs: 15_000, maximumAgeMs: 0});

function stubPosition(accuracy: number, overrides?: Partial<GeoPosition>) {
  const coords = {latitude: 52, longitude: 4, accuracy, altitude: null, heading: null, speed: null};
  getNativePosition.mockImplementation(onSuccess =>
    onSuccess({coords, timestamp: 1000, ...overrides}),
  );
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

test('a position without the mocked flag is a real fix', async () => {
  stubPosition(8);
  expect(await requestPosition()).toEqual({
    fix: {lat: 52, lon: 4, accuracyMeters: 8, timestamp: 1000, isMocked: false},
  });
});

test('a position from a mock provider is marked', async () => {
  stubPosition(8, {mocked: true});
  expect(await requestPosition()).toMatchObject({fix: {isMocked: true}});
});

test('a position with reduced accuracy is a fix with that accuracy', async () => {
  stubPosition(3400);
  expect(await requestPosition()).toMatchObject({fix: {accuracyMeters: 3400}});
});

test('a negative accuracy is not a fix', async () => {
  stubPosition(-1);
  expect(await requestPosition()).toEqual({failure: 'unavailable'});
});

test('Android with approximate permission accepts a cached position', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  stubPosition(2000);
  await requestPosition();
  expect(getNativePosition.mock.lastCall?.[2]?.maximumAge).toBe(20 * 60_000);
});

test.each([
  ['ios', PositionError.PERMISSION_DENIED, '', 'permission_denied'],
  ['ios', PositionError.TIMEOUT, '', 'timeout'],
  [
    'ios',
    PositionError.POSITION_UNAVAILABLE,
    'Location service is turned off',
    'services_disabled',
  ],
  ['ios', PositionError.POSITION_UNAVAILABLE, 'Unable to retrieve location', 'unavailable'],
  ['android', PositionError.POSITION_UNAVAILABLE, '', 'services_disabled'],
  ['android', PositionError.SETTINGS_NOT_SATISFIED, '', 'services_disabled'],
  ['android', PositionError.INTERNAL_ERROR, '', 'unavailable'],
] as const)('on %s, error %d "%s" is %s', async (platform, code, message, expectedFailure) => {
  jest.replaceProperty(Platform, 'OS', platform);
  getNativePosition.mockImplementation((_onSuccess, onError) => onError?.({code, message}));
  expect(await requestPosition()).toEqual({failure: expectedFailure});
});
