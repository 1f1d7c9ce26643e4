import {and, asc, desc, eq, type SQL, sql} from 'drizzle-orm';
import {type Executor, getFirstRow} from '../../db/database.ts';
import {locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';
import {type AccessRequestRow, accessRequests, clubAdmins, clubs} from './tables.ts';

type Status = AccessRequestRow['status'];

function selectAccessRequests(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({
      id: accessRequests.id,
      userId: accessRequests.userId,
      displayName: users.displayName,
      email: users.email,
      locationId: accessRequests.locationId,
      locationName: locations.name,
      city: locations.city,
      countryCode: locations.countryCode,
      clubName: accessRequests.clubName,
      role: accessRequests.role,
      status: accessRequests.status,
      createdAt: accessRequests.createdAt,
    })
    .from(accessRequests)
    .innerJoin(users, eq(users.id, accessRequests.userId))
    .innerJoin(locations, eq(locations.id, accessRequests.locationId))
    .where(condition)
    .orderBy(desc(accessRequests.createdAt), desc(accessRequests.id));
}

export function listAccessRequests(
  executor: Executor,
  {status, userId}: {status?: Status; userId?: string} = {},
) {
  return selectAccessRequests(
    executor,
    and(
      status && eq(accessRequests.status, status),
      userId ? eq(accessRequests.userId, userId) : undefined,
    ),
  );
}

export async function findAccessRequest(executor: Executor, id: string) {
  const [request] = await selectAccessRequests(executor, eq(accessRequests.id, id));
  return request;
}

/** The name of the location's club or, without one, the name in the player's latest request for it. */
export async function findClubName(executor: Executor, userId: string, locationId: string) {
  const requestedName = executor
    .select({name: accessRequests.clubName})
    .from(accessRequests)
    .where(and(eq(accessRequests.userId, userId), eq(accessRequests.locationId, locationId)))
    .orderBy(desc(accessRequests.createdAt))
    .limit(1);
  const [row] = await executor
    .select({name: sql<string | null>`coalesce(${locations.clubName}, ${requestedName})`})
    .from(locations)
    .where(eq(locations.id, locationId));
  return row?.name;
}

export async function insertAccessRequest(
  executor: Executor,
  values: typeof accessRequests.$inferInsert,
) {
  return getFirstRow(await executor.insert(accessRequests).values(values).returning());
}

/** Returns false when the request is not open. */
export async function closeAccessRequest(executor: Executor, id: string, status: Status) {
  const rows = await executor
    .update(accessRequests)
    .set({status})
    .where(and(eq(accessRequests.id, id), eq(accessRequests.status, 'open')))
    .returning({id: accessRequests.id});
  return rows.length > 0;
}

export async function markAccessRequestsRevoked(
  executor: Executor,
  userId: string,
  locationId: string,
) {
  await executor
    .update(accessRequests)
    .set({status: 'revoked'})
    .where(
      and(
        eq(accessRequests.userId, userId),
        eq(accessRequests.locationId, locationId),
        eq(accessRequests.status, 'granted'),
      ),
    );
}

/** Returns the location's club, unchanged when it already has one. */
export async function upsertClub(executor: Executor, values: typeof clubs.$inferInsert) {
  return getFirstRow(
    await executor
      .insert(clubs)
      .values(values)
      .onConflictDoUpdate({target: clubs.locationId, set: {name: clubs.name}})
      .returning(),
  );
}

export async function insertBoardMember(
  executor: Executor,
  values: typeof clubAdmins.$inferInsert,
) {
  await executor.insert(clubAdmins).values(values).onConflictDoNothing();
}

export async function deleteBoardMember(executor: Executor, clubId: string, userId: string) {
  const rows = await executor
    .delete(clubAdmins)
    .where(and(eq(clubAdmins.clubId, clubId), eq(clubAdmins.userId, userId)))
    .returning();
  return rows.length > 0;
}

export function listBoardMembers(executor: Executor) {
  return executor
    .select({
      clubId: clubs.id,
      clubName: clubs.name,
      locationId: clubs.locationId,
      locationName: locations.name,
      city: locations.city,
      userId: users.id,
      displayName: users.displayName,
      email: users.email,
      grantedAt: clubAdmins.grantedAt,
    })
    .from(clubAdmins)
    .innerJoin(clubs, eq(clubs.id, clubAdmins.clubId))
    .innerJoin(locations, eq(locations.id, clubs.locationId))
    .innerJoin(users, eq(users.id, clubAdmins.userId))
    .orderBy(asc(clubs.name), asc(clubAdmins.grantedAt));
}

export function listManagedClubs(executor: Executor, userId: string) {
  return executor
    .select({
      id: clubs.id,
      name: clubs.name,
      locationId: clubs.locationId,
      usesReservations: clubs.usesReservations,
      needsSetup: clubs.needsSetup,
    })
    .from(clubAdmins)
    .innerJoin(clubs, eq(clubs.id, clubAdmins.clubId))
    .where(eq(clubAdmins.userId, userId))
    .orderBy(asc(clubs.name));
}

export async function findClubWithMembership(executor: Executor, clubId: string, userId: string) {
  const [club] = await executor
    .select({locationId: clubs.locationId, grantedAt: clubAdmins.grantedAt})
    .from(clubs)
    .leftJoin(clubAdmins, and(eq(clubAdmins.clubId, clubs.id), eq(clubAdmins.userId, userId)))
    .where(eq(clubs.id, clubId));
  return club;
}
