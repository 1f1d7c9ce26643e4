import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {KeychainService} from '../types';

const service = 'com.carreau.app.session';

export const keychain: KeychainService = {
  async readToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : undefined;
  },
  async writeToken(token) {
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteToken() {
    await resetGenericPassword({service});
  },
};
