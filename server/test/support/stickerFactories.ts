import {getFirstRow} from '../../src/db/database.ts';
import {generateCode} from '../../src/modules/stickers/code.ts';
import {stickers} from '../../src/modules/stickers/tables.ts';
import type {TestServer} from './testServer.ts';

/** With `courtId`, the sticker is linked. `url` is the content of its QR code. */
export async function createSticker(
  server: TestServer,
  values: Partial<typeof stickers.$inferInsert> = {},
) {
  const sticker = getFirstRow(
    await server.database
      .insert(stickers)
      .values({code: generateCode(), status: values.courtId ? 'linked' : 'unassigned', ...values})
      .returning(),
  );
  return {...sticker, url: `${server.context.config.publicUrl}/c/${sticker.code}`};
}
