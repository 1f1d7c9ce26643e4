import type {Schemas} from 'data/api';
import {
  openStoredValue,
  removeAccountValues,
  type StoredValueDefinition,
} from 'data/storage/storedValue';
import type {Services} from 'services';

export type Session = Schemas['SignInResult'];
export type SessionEndReason = 'signed_out' | 'expired';

const storedUser: StoredValueDefinition<Schemas['User']> = {
  scope: 'device',
  name: 'user',
  version: 1,
  parse(data) {
    const user = data as Schemas['User'];
    return typeof user.id === 'string' ? user : undefined;
  },
};

/** Requires both parts: the iOS keychain outlives an uninstall, and a reinstalled app must start signed out. */
export async function readSession({keychain, storage}: Services): Promise<Session | undefined> {
  const [token, user] = await Promise.all([
    keychain.readToken(),
    openStoredValue(storage, storedUser).read(),
  ]);
  return token && user ? {token, user} : undefined;
}

export function writeUser({storage}: Services, user: Schemas['User']): Promise<void> {
  return openStoredValue(storage, storedUser).write(user);
}

export async function writeSession(services: Services, {token, user}: Session): Promise<void> {
  await services.keychain.writeToken(token);
  await writeUser(services, user);
}

export async function removeSession(
  {keychain, storage}: Services,
  userId: string,
  reason: SessionEndReason,
): Promise<void> {
  await openStoredValue(storage, storedUser).remove();
  await removeAccountValues(storage, userId, reason === 'expired' ? ['cache'] : ['cache', 'queue']);
  await keychain.deleteToken();
}
