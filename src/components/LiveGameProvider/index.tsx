import {nanoid} from 'nanoid';
import {type PropsWithChildren, useEffect, useState} from 'react';
import {useToast} from 'components/Toast';
import {useCurrentUser} from 'data/queries/currentUser';
import {LiveGameContext} from 'data/realtime/liveGame';
import {type LiveGameNotice, LiveGameStore} from 'data/realtime/liveGame/liveGameStore';
import {storedGame, storedQueue} from 'data/realtime/liveGame/storedValues';
import {useSocket} from 'data/realtime/socket';
import {openStoredValue} from 'data/storage/storedValue';
import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {LiveGameSync} from './LiveGameSync';

/** Restores the account's live game and queue before it renders its children. */
export function LiveGameProvider({children}: PropsWithChildren) {
  const {storage, crashReporter} = useServices();
  const socket = useSocket();
  const userId = useCurrentUser().id;
  const showToast = useToast();
  const {t} = useTranslation();
  const [notice, setNotice] = useState<LiveGameNotice>();
  const [restoration, setRestoration] = useState<{error?: unknown}>();
  const [store] = useState(
    () =>
      new LiveGameStore({
        socket,
        queueStorage: openStoredValue(storage, storedQueue, userId),
        gameStorage: openStoredValue(storage, storedGame, userId),
        createClientId: nanoid,
        onNotice: setNotice,
        onError: crashReporter.recordError,
      }),
  );

  useEffect(() => {
    store.start().then(
      () => setRestoration({}),
      error => setRestoration({error}),
    );
    return () => store.stop();
  }, [store]);

  useEffect(() => {
    if (notice) {
      showToast(t(`games.notices.${notice}`), notice === 'alreadyEntered' ? 'info' : 'error');
      setNotice(undefined);
    }
  }, [notice, showToast, t]);

  // Continuing with an empty queue would overwrite the one that could not be read.
  if (restoration?.error) {
    throw restoration.error;
  }
  return restoration ? (
    <LiveGameContext value={store}>
      {children}
      <LiveGameSync />
    </LiveGameContext>
  ) : null;
}
