import type {Context} from '../../context.ts';
import {publishChange} from '../../realtime/changeEvents.ts';
import {calculateKeyedHash} from '../auth/hashing.ts';
import {applyRevocation, revokeSessions} from '../auth/sessionService.ts';
import {listBlockedPlayers, listRelatedPlayers} from '../friends/service.ts';
import {listGamesForExport, removeUserFromGames} from '../games/service.ts';
import {listGroups, removeUserFromGroups} from '../groups/service.ts';
import {getUser, lockUser} from '../users/service.ts';
import * as queries from './queries.ts';
import type {AccountExport} from './schemas.ts';

export async function exportAccount(
  {database, clock}: Context,
  userId: string,
): Promise<AccountExport> {
  return {
    exportedAt: clock.now().toISOString(),
    profile: await getUser(database, userId),
    records: {
      games: await listGamesForExport(database, userId),
      friends: await listRelatedPlayers(database, userId),
      blockedPlayers: await listBlockedPlayers(database, userId),
      groups: await listGroups(database, userId),
      ...(await queries.listOwnRows(database, userId)),
    },
  };
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await context.database.transaction(async transaction => {
    const {email} = await lockUser(transaction, userId);
    await removeUserFromGames(context, transaction, userId);
    await removeUserFromGroups(transaction, userId);
    const relatedPlayers = await listRelatedPlayers(transaction, userId);
    await publishChange(
      transaction,
      'contacts_changed',
      relatedPlayers.map(player => player.id),
    );
    await publishChange(
      transaction,
      'inbox_changed',
      await queries.listBuzzPartnerIds(transaction, userId),
    );
    await queries.deleteSignInCodes(
      transaction,
      calculateKeyedHash(context.config, 'player', email),
    );
    await revokeSessions(transaction, {userId});
    await queries.deleteUser(transaction, userId);
  });
  applyRevocation(context, {userId});
}
