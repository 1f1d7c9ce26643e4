import type {Context} from '../../context.ts';
import {ProblemError} from '../../http/problem.ts';
import {isWellFormedCode, normalizeCode} from './code.ts';
import type {Sticker} from './schemas.ts';
import * as queries from './stickerQueries.ts';

/** A sticker on an archived court reads as `shipped`, so that it can be linked again. */
export async function findSticker(
  {database}: Context,
  typedCode: string,
): Promise<Sticker | undefined> {
  const code = normalizeCode(typedCode);
  const row = isWellFormedCode(code)
    ? await queries.findStickerWithCourt(database, code)
    : undefined;
  if (!row) {
    return undefined;
  }
  const {status, court, location} = row;
  return court && location
    ? {code, status, court: {...court, locationId: location.id, locationName: location.name}}
    : {code, status: status === 'linked' ? 'shipped' : status, court: null};
}

export async function getSticker(context: Context, typedCode: string): Promise<Sticker> {
  const sticker = await findSticker(context, typedCode);
  if (!sticker) {
    throw new ProblemError(404, 'unknown_code', 'No sticker has this code');
  }
  return sticker;
}
