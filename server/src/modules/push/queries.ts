import {eq} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {sessions} from '../auth/tables.ts';
import {type PushToken, pushTokens} from './tables.ts';

/**
 * A token belongs to the session that registered it last, since accounts can share a phone.
 * Does nothing when the session was revoked during the request.
 */
export function savePushToken(database: Database, token: PushToken): Promise<void> {
  return database.transaction(async transaction => {
    const [session] = await transaction
      .select({id: sessions.id})
      .from(sessions)
      .where(eq(sessions.id, token.sessionId))
      .for('key share');
    if (!session) {
      return;
    }
    await transaction.delete(pushTokens).where(eq(pushTokens.value, token.value));
    await transaction
      .insert(pushTokens)
      .values(token)
      .onConflictDoUpdate({target: pushTokens.sessionId, set: token});
  });
}
