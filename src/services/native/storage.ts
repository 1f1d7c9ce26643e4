import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../types';

/** The default instance, because only that one is excluded from iCloud backups. */
export const storage: KeyValueStorage = AsyncStorage;
