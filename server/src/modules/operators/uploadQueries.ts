import {and, eq, gt, lte} from 'drizzle-orm';
import {type Executor, getFirstRow} from '../../db/database.ts';
import {importUploads} from './tables.ts';

function matchCurrentUpload(id: string, now: Date) {
  return and(eq(importUploads.id, id), gt(importUploads.expiresAt, now));
}

export async function insertUpload(
  executor: Executor,
  upload: typeof importUploads.$inferInsert,
): Promise<string> {
  return getFirstRow(
    await executor.insert(importUploads).values(upload).returning({id: importUploads.id}),
  ).id;
}

export async function findUpload(executor: Executor, id: string, now: Date) {
  const [upload] = await executor.select().from(importUploads).where(matchCurrentUpload(id, now));
  return upload;
}

export async function deleteUpload(executor: Executor, id: string, now: Date) {
  const [upload] = await executor
    .delete(importUploads)
    .where(matchCurrentUpload(id, now))
    .returning();
  return upload;
}

export async function deleteExpiredUploads(executor: Executor, now: Date): Promise<void> {
  await executor.delete(importUploads).where(lte(importUploads.expiresAt, now));
}
