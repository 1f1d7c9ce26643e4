import {getFirstRow} from '../../src/db/database.ts';
import {createCodeUrl, generateCode} from '../../src/modules/stickers/code.ts';
import {createRequest} from '../../src/modules/stickers/requestService.ts';
import type {NewStickerRequest} from '../../src/modules/stickers/schemas.ts';
import {listRequestStickers} from '../../src/modules/stickers/stickerService.ts';
import {stickers} from '../../src/modules/stickers/tables.ts';
import type {TestServer} from './testServer.ts';

export const NEW_STICKER_REQUEST: NewStickerRequest = {
  quantity: 2,
  recipientName: 'Sanne Evers',
  street: 'Ceintuurbaan',
  houseNumber: '12-A',
  postcode: '1072 GH',
  city: 'Amsterdam',
  countryCode: 'NL',
};

export async function createStickerRequest(
  server: TestServer,
  player: {id: string},
  values: Partial<NewStickerRequest> = {},
) {
  const caller = {userId: player.id, idempotencyKey: undefined};
  const request = await createRequest(server.context, caller, {...NEW_STICKER_REQUEST, ...values});
  const requestStickers = await listRequestStickers(server.database, request.id);
  return {...request, codes: requestStickers.map(({code}) => code)};
}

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
  return {...sticker, url: createCodeUrl(server.context.config.publicUrl, sticker.code)};
}
