import {setTimeout as delay} from 'node:timers/promises';
import {
  createOpenClub,
  getClubDate,
  requestBooking,
} from '../../server/test/support/reservationFactories.ts';
import {createPlayer, expect} from '../support/fixtures.ts';
import {OUTAGES, test} from './productionServer.ts';

const PLAYER_COUNT = 24;
const MAX_ATTEMPTS = 240;
const RECOVERY = {timeout: 90_000};

/** Repeats the request with one Idempotency-Key, as the app does, and returns the booking's id. */
async function bookUntilAcknowledged(player, club, slot): Promise<string> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const response = await requestBooking(player, club, slot)
      .set('Idempotency-Key', 'booking')
      .catch(() => undefined);
    if (response && response.status !== 503) {
      expect(response.status).toBe(201);
      return response.body.id;
    }
    await delay(250);
  }
  throw new Error(`No acknowledgement after ${MAX_ATTEMPTS} attempts`);
}

for (const [name, startOutage] of Object.entries(OUTAGES)) {
  test(`bookings in flight during ${name} are stored exactly once`, async ({server}) => {
    const club = await createOpenClub(server, {courtCount: PLAYER_COUNT});
    const players = await Promise.all(
      Array.from({length: PLAYER_COUNT}, () => createPlayer(server)),
    );
    const slot = {date: getClubDate(server, 2), time: '15:00'};

    const bookings = players.map((player, index) =>
      bookUntilAcknowledged(player, club, {...slot, courtNumber: index + 1}),
    );
    await Promise.race(bookings);
    const endOutage = await startOutage(server);
    await endOutage();

    const acknowledgedIds = await Promise.all(bookings);
    const {rows} = await server.database.$client.query('SELECT id FROM reservations');
    expect(rows.map(row => row.id).sort()).toEqual(acknowledgedIds.sort());
  });
}

test('an SMTP outage delays the confirmation and not the booking', async ({server}) => {
  const club = await createOpenClub(server);
  const player = await createPlayer(server);
  server.smtp.isAvailable = false;

  await requestBooking(player, club, {date: getClubDate(server, 2), time: '15:00'}).expect(201);
  const countRetries = async () =>
    (await server.database.$client.query(`SELECT FROM pgboss.job WHERE state = 'retry'`)).rowCount;
  await expect.poll(countRetries, RECOVERY).toBe(1);
  server.smtp.isAvailable = true;

  await expect.poll(() => server.smtp.mails.map(mail => mail.to), RECOVERY).toEqual([player.email]);
});
