import {and, asc, desc, eq, isNotNull, isNull, type SQL, sql} from 'drizzle-orm';
import type {Executor} from '../../db/database.ts';
import {type ListingQuery, matchWords, selectListing} from '../../db/listing.ts';
import {accessRequests} from '../clubs/tables.ts';
import {type LocationRow, locations, normalizeSearchText} from '../locations/tables.ts';
import {reports} from '../reports/tables.ts';
import {stickerRequests} from '../stickers/tables.ts';
import {users} from '../users/tables.ts';

export async function countWaitingWork(executor: Executor) {
  return {
    requestsToShip: await executor.$count(stickerRequests, eq(stickerRequests.status, 'requested')),
    requestsInTransit: await executor.$count(
      stickerRequests,
      eq(stickerRequests.status, 'shipped'),
    ),
    openReports: await executor.$count(reports, isNull(reports.resolvedAt)),
    openAccessRequests: await executor.$count(accessRequests, eq(accessRequests.status, 'open')),
  };
}

function matchLocationWord(word: string): SQL {
  return sql`strpos(${locations.searchText}, ${normalizeSearchText(sql`${word}`)}) > 0`;
}

export function searchLocations(
  executor: Executor,
  status: LocationRow['status'],
  {search, page}: ListingQuery,
) {
  return selectListing(
    executor
      .select()
      .from(locations)
      .where(and(eq(locations.status, status), ...search.split(' ').map(matchLocationWord)))
      .orderBy(desc(locations.createdAt), locations.id)
      .$dynamic(),
    page,
  );
}

export async function findLocation(
  executor: Executor,
  id: string,
): Promise<LocationRow | undefined> {
  const [location] = await executor.select().from(locations).where(eq(locations.id, id));
  return location;
}

/** Open reports are ordered oldest first, and resolved ones most recently resolved first. */
export function searchReports(
  executor: Executor,
  status: 'open' | 'resolved',
  {search, page}: ListingQuery,
) {
  const {id, reason, comment, createdAt, resolvedAt} = reports;
  return selectListing(
    executor
      .select({
        id,
        reason,
        comment,
        createdAt,
        resolvedAt,
        location: {id: locations.id, name: locations.name, city: locations.city},
        reporterName: users.displayName,
      })
      .from(reports)
      .innerJoin(locations, eq(locations.id, reports.locationId))
      .innerJoin(users, eq(users.id, reports.userId))
      .where(
        and(
          status === 'open' ? isNull(resolvedAt) : isNotNull(resolvedAt),
          matchWords(search, [id, reason, comment, locations.id, locations.name, locations.city]),
        ),
      )
      .orderBy(status === 'open' ? asc(createdAt) : desc(resolvedAt), id)
      .$dynamic(),
    page,
  );
}

/** Returns false when no open report has this `id`. */
export async function markReportResolved(
  executor: Executor,
  id: string,
  now: Date,
): Promise<boolean> {
  const {rowCount} = await executor
    .update(reports)
    .set({resolvedAt: now})
    .where(and(eq(reports.id, id), isNull(reports.resolvedAt)));
  return rowCount === 1;
}
