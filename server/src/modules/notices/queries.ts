import type {Executor} from '../../db/database.ts';
import {notices} from './tables.ts';

export async function insertNotice(
  executor: Executor,
  notice: typeof notices.$inferInsert,
): Promise<void> {
  await executor.insert(notices).values(notice).onConflictDoNothing();
}
