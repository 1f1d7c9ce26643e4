import type {Services} from '../types';
import {CodeScanner} from './CodeScanner';
import {readConfig} from './config';
import {createCrashReporter} from './crashReporter';
import {DateTimePicker} from './DateTimePicker';
import {useFontScale} from './fontScale';
import {geolocation} from './geolocation';
import {haptics} from './haptics';
import {httpAdapter} from './httpAdapter';
import {keepAwake} from './keepAwake';
import {keychain} from './keychain';
import {linking} from './linking';
import {locale} from './locale';
import {createMapView} from './MapView';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {permissions} from './permissions';
import {share} from './share';
import {openSocket} from './socket';
import {speech} from './speech';
import {splashScreen} from './splashScreen';
import {storage} from './storage';

/** Call it once, outside React: it registers the crash and background notification handlers. */
export function createNativeServices(): Services {
  const crashReporter = createCrashReporter();
  const {mapboxAccessToken, ...config} = readConfig();
  return {
    config,
    httpAdapter,
    openSocket,
    network: createNetwork(),
    storage,
    keychain,
    permissions,
    geolocation,
    linking,
    notifications: createNotifications(),
    share,
    haptics,
    speech,
    keepAwake,
    locale,
    crashReporter,
    splashScreen,
    useFontScale,
    MapView: createMapView(mapboxAccessToken),
    CodeScanner,
    DateTimePicker,
  };
}
