import {Linking, PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  PositionError,
} from 'react-native-geolocation-service';
import type {GeolocationService, PositionFailure, PositionResult} from '../geolocation';

/** iOS uses one error code for every unavailable position, so only this message identifies the cause. */
const IOS_SERVICES_DISABLED_MESSAGE = 'Location service is turned off';
/** Android updates an approximate position at long intervals, so a request for a newer one would time out. */
const APPROXIMATE_MAXIMUM_AGE_MS = 20 * 60_000;

function convertError({code, message}: GeoError): PositionFailure {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'permission_denied';
    case PositionError.TIMEOUT:
      return 'timeout';
    case PositionError.SETTINGS_NOT_SATISFIED:
      return 'services_disabled';
    case PositionError.POSITION_UNAVAILABLE:
      return Platform.OS === 'android' || message === IOS_SERVICES_DISABLED_MESSAGE
        ? 'services_disabled'
        : 'unavailable';
    default:
      return 'unavailable';
  }
}

/** A fix with reduced accuracy is passed on: its `accuracyMeters` is in the thousands. */
function convertPosition({coords, timestamp, mocked = false}: GeoPosition): PositionResult {
  // Core Location marks invalid coordinates with a negative accuracy.
  if (coords.accuracy < 0) {
    return {failure: 'unavailable'};
  }
  const {latitude: lat, longitude: lon, accuracy: accuracyMeters} = coords;
  return {fix: {lat, lon, accuracyMeters, timestamp, isMocked: mocked}};
}

export const geolocation: GeolocationService = {
  async getCurrentPosition({timeoutMs, maximumAgeMs}) {
    const isApproximate =
      Platform.OS === 'android' &&
      !(await PermissionsAndroid.check('android.permission.ACCESS_FINE_LOCATION'));
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(convertPosition(position)),
        error => resolve({failure: convertError(error)}),
        {
          // With `best`, iOS withholds a usable fix for about ten seconds.
          accuracy: {android: 'high', ios: 'nearestTenMeters'},
          timeout: timeoutMs,
          maximumAge: isApproximate ? APPROXIMATE_MAXIMUM_AGE_MS : maximumAgeMs,
          showLocationDialog: false,
          // Uses GPS alone when Google Location Accuracy is off.
          forceRequestLocation: true,
        },
      ),
    );
  },
  // iOS has no public link to the Location Services page.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
