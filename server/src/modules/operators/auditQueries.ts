import {desc} from 'drizzle-orm';
import type {Executor} from '../../db/database.ts';
import {type ListingQuery, matchWords, selectListing} from '../../db/listing.ts';
import {auditEntries} from './tables.ts';

export async function insertEntry(
  executor: Executor,
  entry: typeof auditEntries.$inferInsert,
): Promise<void> {
  await executor.insert(auditEntries).values(entry);
}

export function searchEntries(executor: Executor, {search, page}: ListingQuery) {
  const {id, operatorEmail, action, subjectId, detail} = auditEntries;
  return selectListing(
    executor
      .select()
      .from(auditEntries)
      .where(matchWords(search, [operatorEmail, action, subjectId, detail]))
      .orderBy(desc(id))
      .$dynamic(),
    page,
  );
}
