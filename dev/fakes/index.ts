import {version} from '../../package.json';
import type {
  GeolocationService,
  KeyValueStorage,
  PermissionService,
  Services,
} from '../../src/services';
import type {Device} from '../device';
import {FakeCodeScanner} from './FakeCodeScanner';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {FakeMapView} from './FakeMapView';
import {createFakeNetwork} from './network';
import {createFakeNotifications} from './notifications';
import {useDeviceSetting} from './useDeviceSetting';

const TOKEN_KEY = 'preview:keychain';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

function createFakePermissions(device: Device): PermissionService {
  return {
    async check(name) {
      const setting = device.settings[`${name}Permission`];
      return setting === 'askThenGrant' || setting === 'askThenDeny' ? 'denied' : setting;
    },
    async request(name) {
      const setting = device.settings[`${name}Permission`];
      if (setting === 'granted' || setting === 'blocked') {
        return setting;
      }
      device.recordAction('permissionRequest', name);
      const status = setting === 'askThenGrant' ? 'granted' : 'denied';
      device.update({[`${name}Permission`]: status});
      return status;
    },
  };
}

function createFakeGeolocation(device: Device): GeolocationService {
  return {
    async getCurrentPosition({timeoutMs}) {
      const {positionDelayMs} = device.settings;
      await new Promise(resolve => setTimeout(resolve, Math.min(positionDelayMs, timeoutMs)));
      const {lat, lon, accuracyMeters, isPositionMocked, positionFailure, locationPermission} =
        device.settings;
      if (locationPermission !== 'granted') {
        return {failure: 'permission_denied'};
      }
      if (positionFailure || positionDelayMs > timeoutMs) {
        return {failure: positionFailure ?? 'timeout'};
      }
      return {fix: {lat, lon, accuracyMeters, isMocked: isPositionMocked, timestamp: Date.now()}};
    },
    openLocationSettings: async () => device.recordAction('openSettings', 'location'),
  };
}

export function createFakeServices(device: Device): Services {
  const {initialUrl} = device.settings;
  device.update({initialUrl: null});
  return {
    config: {apiUrl: `${location.origin}/api`, appVersion: version},
    ...createFakeNetwork(device),
    storage,
    keychain: {
      readToken: async () => localStorage.getItem(TOKEN_KEY) ?? undefined,
      writeToken: token => storage.setItem(TOKEN_KEY, token),
      deleteToken: () => storage.removeItem(TOKEN_KEY),
    },
    permissions: createFakePermissions(device),
    geolocation: createFakeGeolocation(device),
    linking: {
      getInitialUrl: async () => initialUrl ?? undefined,
      subscribe: listener => device.subscribe('url', listener),
      openUrl: async url => device.recordAction('openUrl', url),
      openAppSettings: async () => device.recordAction('openSettings', 'app'),
    },
    notifications: createFakeNotifications(device),
    share: {
      shareText: async message => device.recordAction('share', message),
      shareFile: async ({content}) => device.recordAction('share', content),
    },
    haptics: {trigger: kind => device.recordAction('haptic', kind)},
    speech: {speak: text => device.recordAction('speak', text), stop() {}},
    keepAwake: {
      activate: () => device.recordAction('keepAwake', 'on'),
      deactivate: () => device.recordAction('keepAwake', 'off'),
    },
    locale: {getLanguageTags: () => [device.settings.languageTag]},
    crashReporter: {
      recordError(error) {
        device.recordAction('crashReport', error.message);
        console.error(error);
      },
    },
    splashScreen: {hide() {}},
    useFontScale: () => useDeviceSetting('fontScale'),
    MapView: FakeMapView,
    CodeScanner: FakeCodeScanner,
    DateTimePicker: FakeDateTimePicker,
  };
}
