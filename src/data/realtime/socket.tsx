import {useQueryClient} from '@tanstack/react-query';
import {
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import {currentUserKey} from 'data/queries/currentUser';
import {createRequiredContext} from 'hooks/createRequiredContext';
import {useIsOnline} from 'hooks/useIsOnline';
import {useOnForeground} from 'hooks/useOnForeground';
import {useServices} from 'services';
import {SocketClient, type SocketEvent, type SocketMessage} from './socketClient';

const [SocketContext, useSocket] = createRequiredContext<SocketClient>('SocketContext');

export {useSocket};

export function SocketProvider({token, children}: PropsWithChildren<{token: string}>) {
  const {config, network, openSocket} = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [client] = useState(
    () =>
      new SocketClient(handlers =>
        openSocket(`${config.apiUrl.replace(/^http/, 'ws')}/ws`, token, handlers),
      ),
  );

  useEffect(() => {
    const unsubscribeFromNetwork = network.subscribe(isConnected =>
      isConnected ? client.connect() : client.disconnect(),
    );
    const unsubscribeFromSocket = client.subscribe(event => {
      // Only a 401 signs the player out, so ask the API.
      if (event.type === 'closed' && event.isUnauthorized) {
        void queryClient.invalidateQueries({queryKey: currentUserKey});
      }
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromSocket();
      client.disconnect();
    };
  }, [client, network, queryClient]);
  useOnForeground(() => isOnline && client.connect());

  return <SocketContext value={client}>{children}</SocketContext>;
}

export function useIsSocketOpen(): boolean {
  const client = useSocket();
  return useSyncExternalStore(client.subscribe, () => client.isOpen);
}

function useSocketEvent(listener: (event: SocketEvent) => void): void {
  const client = useSocket();
  const onEvent = useEffectEvent(listener);
  useEffect(() => client.subscribe(event => onEvent(event)), [client]);
}

export function useSocketMessage(listener: (message: SocketMessage) => void): void {
  useSocketEvent(event => event.type === 'message' && listener(event.message));
}

/** Runs `reload` whenever events may have been missed: after each connect, and when the server says so. */
export function useSocketSync(reload: () => void): void {
  useSocketEvent(event => {
    if (event.type === 'opened' || (event.type === 'message' && event.message.type === 'resync')) {
      reload();
    }
  });
}
