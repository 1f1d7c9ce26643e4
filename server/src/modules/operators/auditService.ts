import type {Context} from '../../context.ts';
import type {Transaction} from '../../db/database.ts';
import {insertEntry} from './auditQueries.ts';

export {type NamedAuditEntry, searchEntries as searchAuditEntries} from './auditQueries.ts';

export type AuditAction =
  | 'sticker_request_shipped'
  | 'sticker_request_delivered'
  | 'sticker_unlinked'
  | 'location_edited'
  | 'location_hidden'
  | 'location_restored'
  | 'report_resolved'
  | 'locations_imported'
  | 'club_access_granted'
  | 'club_access_refused'
  | 'club_access_revoked';

export interface AuditedChange<Result> {
  action: AuditAction;
  subjectId: string;
  apply(transaction: Transaction): Promise<Result>;
  /** Returns the entry's detail: ids, counts and field names, never text that a player typed. */
  describe?(result: Result): string;
}

/** Commits the change and its audit entry together. */
export function applyAuditedChange<Result>(
  {database, clock}: Context,
  operatorEmail: string,
  {action, subjectId, apply, describe}: AuditedChange<Result>,
): Promise<void> {
  return database.transaction(async transaction => {
    const result = await apply(transaction);
    await insertEntry(transaction, {
      operatorEmail,
      action,
      subjectId,
      detail: describe?.(result),
      createdAt: clock.now(),
    });
  });
}
