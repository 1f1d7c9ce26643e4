import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import throttle from 'lodash.throttle';
import {openStoredValue, type StoredValueDefinition} from 'data/storage/storedValue';
import type {Services} from 'services';

const WRITE_INTERVAL_MS = 1000;
const MAX_QUERY_COUNT = 300;

const storedQueryCache: StoredValueDefinition<PersistedClient> = {
  scope: 'cache',
  name: 'queries',
  version: 1,
  parse(data) {
    const client = data as PersistedClient;
    return client.clientState.queries.every(query => query.queryHash && query.state)
      ? client
      : undefined;
  },
};

/** Keeps the most recently loaded queries, each as its last successful result. */
function compactClient(client: PersistedClient): PersistedClient {
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map(query => ({
      ...query,
      state: {...query.state, status: 'success' as const, error: null, fetchFailureReason: null},
    }));
  return {...client, clientState: {mutations: [], queries}};
}

export function createQueryPersistence(
  {storage, crashReporter}: Services,
  userId: string | undefined,
) {
  const storedValue = openStoredValue(storage, storedQueryCache, userId);
  // A leading write would serialize the whole cache while the screen that started a query opens.
  const writeClient = throttle(
    (client: PersistedClient) => {
      if (userId) {
        storedValue.write(compactClient(client)).catch(crashReporter.recordError);
      }
    },
    WRITE_INTERVAL_MS,
    {leading: false},
  );
  const persister: Persister = {
    persistClient: writeClient,
    restoreClient: storedValue.read,
    removeClient: storedValue.remove,
  };
  const options: Omit<PersistQueryClientOptions, 'queryClient'> = {
    persister,
    // History must still be there after a winter without play.
    maxAge: Infinity,
    hydrateOptions: {defaultOptions: {queries: {gcTime: Infinity}}},
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
  return {options, flushWrite: writeClient.flush, cancelWrite: writeClient.cancel};
}
