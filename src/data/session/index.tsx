import {type PropsWithChildren, useEffect, useMemo, useState} from 'react';
import {createRequiredContext} from 'hooks/createRequiredContext';
import {useServices} from 'services';
import {
  readSession,
  removeSession,
  type Session,
  type SessionEndReason,
  writeSession,
} from './storedSession';

interface SessionState {
  session?: Session;
  /** The session that ended last, if any since start-up. */
  ended?: {userId: string; reason: SessionEndReason};
}

interface SessionContextValue {
  session: Session | undefined;
  hasExpired: boolean;
  startSession(session: Session): Promise<void>;
  /** Forgets the session and the account's data on this phone. It sends no request. */
  endSession(reason: SessionEndReason): void;
}

const [SessionContext, useSession] = createRequiredContext<SessionContextValue>('SessionContext');

export {useSession};

export function SessionProvider({children}: PropsWithChildren) {
  const services = useServices();
  const [state, setState] = useState<SessionState>();

  useEffect(() => {
    readSession(services)
      .catch(error => void services.crashReporter.recordError(error))
      .then(session => setState({session}));
  }, [services]);

  // As an effect, the removal follows the unmounting of everything that writes the account's data.
  const ended = state?.ended;
  useEffect(() => {
    if (ended) {
      removeSession(services, ended.userId, ended.reason).catch(services.crashReporter.recordError);
    }
  }, [ended, services]);

  const session = state?.session;
  const value = useMemo<SessionContextValue>(
    () => ({
      session,
      hasExpired: ended?.reason === 'expired',
      async startSession(newSession) {
        await writeSession(services, newSession);
        setState({session: newSession});
      },
      // A late 401 for an earlier session must not end the current one.
      endSession: reason =>
        setState(current =>
          session && current?.session === session
            ? {ended: {userId: session.user.id, reason}}
            : current,
        ),
    }),
    [ended, services, session],
  );

  return state ? <SessionContext value={value}>{children}</SessionContext> : null;
}
