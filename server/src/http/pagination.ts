import {z} from 'zod';
import {parseInput} from './problem.ts';
import {createListSchema, createQueryNumberSchema, idSchema, MAX_PAGE_SIZE} from './schemas.ts';
import {SerializedJson} from './serializedJson.ts';

/** The position of a row in a list that is ordered by a timestamp and then by id. */
export interface Cursor {
  time: Date;
  id: string;
}

export const limitSchema = createQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(20);
export const pageQuerySchema = z.object({
  limit: limitSchema,
  cursor: z.string().max(100).optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

const cursorPartsSchema = z.object({cursor: z.tuple([z.string().regex(/^\d{1,13}$/), idSchema])});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return createListSchema(itemSchema).extend({nextCursor: z.string().optional()});
}

export function parseCursor(cursor: string | undefined): Cursor | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const [milliseconds, id] = parseInput(cursorPartsSchema, {cursor: cursor.split('_')}).cursor;
  return {time: new Date(Number(milliseconds)), id};
}

/** `rows` is the result of a query for `limit + 1` rows; the extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getCursor: (row: Row) => Cursor) {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  const cursor = lastItem && getCursor(lastItem);
  return {items, nextCursor: cursor && `${cursor.time.getTime()}_${cursor.id}`};
}

/** A page whose items are JSON text. */
export function serializePage(items: string[], nextCursor: string | undefined): SerializedJson {
  const cursorMember = nextCursor ? `,"nextCursor":${JSON.stringify(nextCursor)}` : '';
  return new SerializedJson(`{"items":[${items.join(',')}]${cursorMember}}`);
}
