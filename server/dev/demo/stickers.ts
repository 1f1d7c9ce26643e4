import {subDays} from 'date-fns/subDays';
import type {Context} from '../../src/context.ts';
import {getFirstRow} from '../../src/db/database.ts';
import {reports} from '../../src/modules/reports/tables.ts';
import {stickerRequests, stickers} from '../../src/modules/stickers/tables.ts';
import type {DemoData} from './demoData.ts';

export const DEMO_STICKERS = {
  sarphatipark: {code: 'PARKPARK3333', description: 'linked to Sarphatipark, court 1'},
  amstel: {code: 'CHATCHAT4444', description: 'linked to Boulesclub De Amstel, court 2'},
  shipped: {code: 'FREEFREE7777', description: 'not linked'},
  unassigned: {
    code: 'FREEFREE9999',
    description: 'not linked; its request waits in the back office',
  },
};

export async function insertDemoStickers(
  {database, clock}: Context,
  {players, locations}: DemoData,
): Promise<void> {
  const now = clock.now();

  async function insertRequest(
    values: Omit<typeof stickerRequests.$inferInsert, 'quantity' | 'city' | 'countryCode'>,
    requestStickers: (typeof stickers.$inferInsert)[],
  ) {
    const {id: requestId} = getFirstRow(
      await database
        .insert(stickerRequests)
        .values({...values, quantity: requestStickers.length, city: 'Amsterdam', countryCode: 'NL'})
        .returning(),
    );
    await database
      .insert(stickers)
      .values(requestStickers.map(sticker => ({...sticker, requestId})));
  }

  await insertRequest(
    {
      userId: players.sanne.id,
      recipientName: 'Sanne Evers',
      street: 'Ceintuurbaan',
      houseNumber: '12-A',
      postcode: '1072 GH',
      status: 'delivered',
      createdAt: subDays(now, 40),
      shippedAt: subDays(now, 38),
    },
    [
      {
        code: DEMO_STICKERS.sarphatipark.code,
        status: 'linked',
        courtId: locations.sarphatipark.courts[0]?.id,
      },
      {code: DEMO_STICKERS.amstel.code, status: 'linked', courtId: locations.amstel.courts[1]?.id},
      {code: DEMO_STICKERS.shipped.code, status: 'shipped'},
    ],
  );
  await insertRequest(
    {
      userId: players.henk.id,
      recipientName: 'Henk de Groot',
      street: 'Amsteldijk',
      houseNumber: '130',
      postcode: '1078 RT',
      createdAt: subDays(now, 1),
    },
    [{code: DEMO_STICKERS.unassigned.code}],
  );
  await database.insert(reports).values({
    locationId: locations.oosterpark.id,
    userId: players.maud.id,
    reason: 'wrong_details',
    comment: 'There are four courts since the renovation.',
    createdAt: subDays(now, 2),
  });
}
