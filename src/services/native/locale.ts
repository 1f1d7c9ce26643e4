import {getLocales} from 'react-native-localize';
import type {Services} from '../types';

export const locale: Services['locale'] = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
};
