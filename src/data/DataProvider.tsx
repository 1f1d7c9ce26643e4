import {focusManager, onlineManager} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {type PropsWithChildren, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from 'services';
import {ApiContext} from './api';
import {createApiClient} from './api/apiClient';
import {createQueryClient} from './queries/queryClient';
import {createQueryPersistence} from './queries/queryPersistence';
import {SocketProvider} from './realtime/socket';
import {useSession} from './session';

function AccountDataProvider({children}: PropsWithChildren) {
  const services = useServices();
  const {session, endSession} = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistence] = useState(() => createQueryPersistence(services, session?.user.id));
  const [api] = useState(() =>
    createApiClient({
      baseUrl: services.config.apiUrl,
      adapter: services.httpAdapter,
      token: session?.token,
      onUnauthorized: () => endSession('expired'),
    }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      persistence.flushWrite();
    });
    return () => {
      subscription.remove();
      persistence.cancelWrite();
    };
  }, [persistence]);

  return (
    <ApiContext value={api}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistence.options}>
        {session ? <SocketProvider token={session.token}>{children}</SocketProvider> : children}
      </PersistQueryClientProvider>
    </ApiContext>
  );
}

/** Gives each session its own API client, query cache and socket. */
export function DataProvider({children}: PropsWithChildren) {
  const {network} = useServices();
  const {session} = useSession();
  useEffect(() => network.subscribe(isOnline => onlineManager.setOnline(isOnline)), [network]);
  return <AccountDataProvider key={session?.token}>{children}</AccountDataProvider>;
}
