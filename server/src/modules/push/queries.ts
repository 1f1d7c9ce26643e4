import {eq} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {type PushToken, pushTokens} from './tables.ts';

/** A token belongs to the session that registered it last, since accounts can share a phone. */
export function savePushToken(database: Database, token: PushToken): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.delete(pushTokens).where(eq(pushTokens.value, token.value));
    await transaction
      .insert(pushTokens)
      .values(token)
      .onConflictDoUpdate({target: pushTokens.sessionId, set: token});
  });
}
