import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  checkNotifications,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {PermissionName, PermissionService, PermissionStatus} from '../types';

type DevicePermissionName = Exclude<PermissionName, 'notifications'>;

const {ANDROID, IOS} = PERMISSIONS;
const NATIVE_PERMISSIONS: Record<DevicePermissionName, Record<'android' | 'ios', Permission[]>> = {
  // Android requires both in one request, and grants only the coarse one for "Approximate".
  location: {
    android: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    ios: [IOS.LOCATION_WHEN_IN_USE],
  },
  camera: {android: [ANDROID.CAMERA], ios: [IOS.CAMERA]},
};

/** The most permissive of `statuses`. */
function convertStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

async function getDeviceStatus(
  name: DevicePermissionName,
  getNativeStatuses: typeof checkMultiple,
): Promise<PermissionStatus> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const nativeStatuses = await getNativeStatuses(NATIVE_PERMISSIONS[name][platform]);
  const status = convertStatuses(Object.values(nativeStatuses));
  if (platform === 'ios' && name === 'location' && status === 'blocked') {
    // iOS also reports `blocked` while Location Services are off for the whole phone. In that case
    // the position request must proceed, to fail as `services_disabled`. This call shows no prompt.
    const authorization = await Geolocation.requestAuthorization('whenInUse');
    return authorization === 'disabled' ? 'granted' : 'blocked';
  }
  return status;
}

export const permissions: PermissionService = {
  check: async name =>
    name === 'notifications'
      ? convertStatuses([(await checkNotifications()).status])
      : getDeviceStatus(name, checkMultiple),
  request: async name =>
    name === 'notifications'
      ? convertStatuses([(await requestNotifications(['alert', 'sound'])).status])
      : getDeviceStatus(name, requestMultiple),
};
