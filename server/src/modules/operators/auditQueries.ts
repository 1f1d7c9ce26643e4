import {desc, eq, type SQLWrapper, sql} from 'drizzle-orm';
import type {Executor} from '../../db/database.ts';
import {type ListingQuery, matchWords, selectListing} from '../../db/listing.ts';
import {clubs} from '../clubs/tables.ts';
import {courts, locations} from '../locations/tables.ts';
import {reports} from '../reports/tables.ts';
import {stickerRequests} from '../stickers/tables.ts';
import {users} from '../users/tables.ts';
import {auditEntries} from './tables.ts';

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export async function insertEntry(
  executor: Executor,
  entry: typeof auditEntries.$inferInsert,
): Promise<void> {
  await executor.insert(auditEntries).values(entry);
}

/** The UUID that follows the pattern `prefix` in `column`, or null. */
function extractId(column: SQLWrapper, prefix: string) {
  return sql`substring(${column} from ${`${prefix}(${UUID_PATTERN})`})::uuid`;
}

export type NamedAuditEntry = Awaited<ReturnType<typeof searchEntries>>['rows'][number];

/** Entries store ids only, and this joins their current names, so a deleted account's name is null. */
export function searchEntries(executor: Executor, {search, page}: ListingQuery) {
  const {id, operatorEmail, action, subjectId, detail, createdAt} = auditEntries;
  const subjectUuid = extractId(subjectId, '^');
  const clubId = sql`coalesce(${extractId(detail, 'club ')}, ${subjectUuid})`;
  const playerId = sql`coalesce(${extractId(detail, 'Player ')}, ${stickerRequests.userId})`;
  const locationId = sql`coalesce(${reports.locationId}, ${courts.locationId}, ${clubs.locationId}, ${extractId(detail, 'location ')}, ${subjectUuid})`;
  const nameColumns = [users.displayName, clubs.name, locations.name, locations.city];
  return selectListing(
    executor
      .select({
        operatorEmail,
        action,
        subjectId,
        detail,
        createdAt,
        playerName: users.displayName,
        clubName: clubs.name,
        courtLabel: courts.label,
        reportReason: reports.reason,
        stickerCount: stickerRequests.quantity,
        location: {id: locations.id, name: locations.name, city: locations.city},
      })
      .from(auditEntries)
      .leftJoin(stickerRequests, eq(stickerRequests.id, subjectUuid))
      .leftJoin(reports, eq(reports.id, subjectUuid))
      .leftJoin(courts, eq(courts.id, extractId(detail, 'court ')))
      .leftJoin(clubs, eq(clubs.id, clubId))
      .leftJoin(locations, eq(locations.id, locationId))
      .leftJoin(users, eq(users.id, playerId))
      .where(matchWords(search, [operatorEmail, action, subjectId, ...nameColumns]))
      .orderBy(desc(id))
      .$dynamic(),
    page,
  );
}
