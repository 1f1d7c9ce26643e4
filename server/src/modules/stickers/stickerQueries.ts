import {and, eq, isNull, sql} from 'drizzle-orm';
import {definePreparedQuery, type Database} from '../../db/database.ts';
import {courts, locations} from '../locations/tables.ts';
import {stickers} from './tables.ts';

const getLookupQuery = definePreparedQuery(database =>
  database
    .select({
      code: stickers.code,
      status: stickers.status,
      court: {id: courts.id, label: courts.label},
      location: {id: locations.id, name: locations.name},
    })
    .from(stickers)
    .leftJoin(courts, and(eq(courts.id, stickers.courtId), isNull(courts.archivedAt)))
    .leftJoin(locations, eq(locations.id, courts.locationId))
    .where(eq(stickers.code, sql.placeholder('code')))
    .prepare('find_sticker'),
);

/** `court` and `location` are null when the sticker is unlinked or its court is archived. */
export async function findStickerWithCourt(database: Database, code: string) {
  const [row] = await getLookupQuery(database).execute({code});
  return row;
}
