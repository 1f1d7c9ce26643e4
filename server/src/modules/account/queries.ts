import {eq, getTableColumns} from 'drizzle-orm';
import type {Executor} from '../../db/database.ts';
import {sessions, signInCodes} from '../auth/tables.ts';
import {buzzes, buzzRecipients} from '../buzzes/tables.ts';
import {checkIns} from '../checkIns/tables.ts';
import {accessRequests, clubAdmins, clubs} from '../clubs/tables.ts';
import {leaderboardEntries} from '../games/tables.ts';
import {courts, locations} from '../locations/tables.ts';
import {reports} from '../reports/tables.ts';
import {reservations} from '../reservations/tables.ts';
import {stickerRequests} from '../stickers/tables.ts';
import {users} from '../users/tables.ts';

/** The players whose inbox shows a Buzz that `userId` sent or received. */
export async function listBuzzPartnerIds(executor: Executor, userId: string): Promise<string[]> {
  const selectPartners = (partnerId: typeof buzzes.senderId | typeof buzzRecipients.userId) =>
    executor
      .select({id: partnerId})
      .from(buzzes)
      .innerJoin(buzzRecipients, eq(buzzRecipients.buzzId, buzzes.id));
  const recipients = await selectPartners(buzzRecipients.userId).where(eq(buzzes.senderId, userId));
  const senders = await selectPartners(buzzes.senderId).where(eq(buzzRecipients.userId, userId));
  return [...new Set([...recipients, ...senders].map(row => row.id))];
}

export async function deleteSignInCodes(executor: Executor, emailHash: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

/** The foreign keys delete the player's own rows, and set the player to null in shared ones. */
export async function deleteUser(executor: Executor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}

const locationName = locations.name;
const {searchText, ...locationColumns} = getTableColumns(locations);

export async function listOwnRows(executor: Executor, userId: string) {
  return {
    sessions: await executor
      .select({createdAt: sessions.createdAt, lastUsedAt: sessions.lastUsedAt})
      .from(sessions)
      .where(eq(sessions.userId, userId)),
    registeredLocations: await executor
      .select(locationColumns)
      .from(locations)
      .where(eq(locations.createdBy, userId)),
    checkIns: await executor
      .select({
        id: checkIns.id,
        userId: checkIns.userId,
        locationId: checkIns.locationId,
        at: checkIns.at,
        expiresAt: checkIns.expiresAt,
        locationName,
      })
      .from(checkIns)
      .innerJoin(locations, eq(locations.id, checkIns.locationId))
      .where(eq(checkIns.userId, userId)),
    leaderboardEntries: await executor
      .select({...getTableColumns(leaderboardEntries), locationName})
      .from(leaderboardEntries)
      .innerJoin(locations, eq(locations.id, leaderboardEntries.locationId))
      .where(eq(leaderboardEntries.userId, userId)),
    reservations: await executor
      .select({...getTableColumns(reservations), locationName, courtLabel: courts.label})
      .from(reservations)
      .innerJoin(courts, eq(courts.id, reservations.courtId))
      .innerJoin(locations, eq(locations.id, courts.locationId))
      .where(eq(reservations.userId, userId)),
    boardMemberships: await executor
      .select({clubName: clubs.name, grantedAt: clubAdmins.grantedAt})
      .from(clubAdmins)
      .innerJoin(clubs, eq(clubs.id, clubAdmins.clubId))
      .where(eq(clubAdmins.userId, userId)),
    accessRequests: await executor
      .select()
      .from(accessRequests)
      .where(eq(accessRequests.userId, userId)),
    stickerRequests: await executor
      .select()
      .from(stickerRequests)
      .where(eq(stickerRequests.userId, userId)),
    reports: await executor.select().from(reports).where(eq(reports.userId, userId)),
    sentBuzzes: await executor.select().from(buzzes).where(eq(buzzes.senderId, userId)),
    receivedBuzzes: await executor
      .select({
        ...getTableColumns(buzzes),
        senderName: users.displayName,
        reply: buzzRecipients.reply,
      })
      .from(buzzRecipients)
      .innerJoin(buzzes, eq(buzzes.id, buzzRecipients.buzzId))
      .innerJoin(users, eq(users.id, buzzes.senderId))
      .where(eq(buzzRecipients.userId, userId)),
  };
}
