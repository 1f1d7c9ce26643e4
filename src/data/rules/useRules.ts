import {useQuery} from '@tanstack/react-query';
import type {PropsWithChildren} from 'react';
import {useApi} from 'data/api';
import type {StoredValueDefinition} from 'data/storage/storedValue';
import {useStoredState} from 'data/storage/useStoredState';
import {useTranslation} from 'i18n';
import {bundledRules} from './bundledRules';
import {parseRules} from './rulesSchema';
import type {Rulebook, Rules} from './types';

const UPDATE_INTERVAL_MS = 60 * 60 * 1000;

const storedRules: StoredValueDefinition<Rules> = {
  scope: 'device',
  name: 'rules',
  version: 1,
  parse: parseRules,
};

function useNewestRules() {
  const {value, setValue, isLoading} = useStoredState(storedRules);
  // After an app update, the bundle can be newer than the download.
  const rules = value && value.revision > bundledRules.revision ? value : bundledRules;
  return {rules, storeRules: setValue, isReadingStorage: isLoading};
}

/** The newest rules on the phone, in the app's language. It waits for neither storage nor network. */
export function useRulebook(): Rulebook {
  return useNewestRules().rules.rulebooks[useTranslation().language];
}

/** Downloads and stores a newer revision in the background, at most once an hour. */
export function useRulesUpdate(): void {
  const api = useApi();
  const {rules, storeRules, isReadingStorage} = useNewestRules();
  useQuery({
    queryKey: ['rules', 'update'],
    enabled: !isReadingStorage,
    staleTime: UPDATE_INTERVAL_MS,
    async queryFn() {
      const response = await api.http.get('/rules', {
        headers: {'If-None-Match': `"${rules.revision}"`},
        validateStatus: status => status === 200 || status === 304,
      });
      const download = parseRules(response.data);
      if (download && download.revision > rules.revision) {
        storeRules(download);
      }
      return response.status;
    },
  });
}

/** Updates the rules while there is signal, so that the court does not need any. */
export function RulesUpdateProvider({children}: PropsWithChildren) {
  useRulesUpdate();
  return children;
}
