import Config from 'react-native-config';
import {version} from '../../../package.json';

export function readConfig() {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set. Copy .env.example to .env and rebuild the app.');
  }
  return {
    apiUrl: Config.API_URL.replace(/\/+$/, ''),
    appVersion: version,
    mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN,
  };
}
