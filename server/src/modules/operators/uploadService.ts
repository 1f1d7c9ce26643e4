import {addHours} from 'date-fns/addHours';
import type {Context} from '../../context.ts';
import type {Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import * as queries from './uploadQueries.ts';

const UPLOAD_LIFETIME_HOURS = 2;

export interface Upload {
  fileName: string;
  sourceCredit: string;
  bytes: Buffer;
}

function requireUpload(upload: Upload | undefined): Upload {
  if (!upload) {
    throw new ProblemError(
      404,
      'not_found',
      `This upload was already imported, or is older than ${UPLOAD_LIFETIME_HOURS} hours`,
    );
  }
  return upload;
}

/** Returns the upload's id. */
export function storeUpload({database, clock}: Context, upload: Upload): Promise<string> {
  return queries.insertUpload(database, {
    ...upload,
    expiresAt: addHours(clock.now(), UPLOAD_LIFETIME_HOURS),
  });
}

export async function getUpload({database, clock}: Context, id: string): Promise<Upload> {
  return requireUpload(await queries.findUpload(database, id, clock.now()));
}

/** Returns the upload and deletes it, so that only one of two concurrent confirmations proceeds. */
export async function consumeUpload(
  {clock}: Context,
  transaction: Transaction,
  id: string,
): Promise<Upload> {
  return requireUpload(await queries.deleteUpload(transaction, id, clock.now()));
}

export function deleteExpiredUploads({database, clock}: Context): Promise<void> {
  return queries.deleteExpiredUploads(database, clock.now());
}
