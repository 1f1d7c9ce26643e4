import {subMinutes} from 'date-fns/subMinutes';
import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {insertReservation, waitForMails} from '../support/reservationFactories.ts';
import {SLOT, useClubFixture} from './fixture.ts';

const fixture = await useClubFixture();
const {server, book} = fixture;

const cancel = (id: string) => fixture.player.api.post(`/reservations/${id}/cancel`);

test('the confirmation carries a calendar file with the UTC times', async () => {
  await book();
  const [mail] = await waitForMails(server, 1);
  expect(mail?.attachments[0]?.content).toMatch(
    /DTSTART:20270512T170000Z\r?\nDTEND:20270512T180000Z/,
  );
});

test("the confirmation is in the player's language and the club's time", async () => {
  await fixture.player.api.patch('/me').send({language: 'nl'});
  await book();
  expect((await waitForMails(server, 1))[0]?.text).toContain('woensdag 12 mei, 19:00–20:00');
});

test.each([
  {minutesBeforeStart: 120, isOffered: true},
  {minutesBeforeStart: 119, isOffered: false},
])(
  '$minutesBeforeStart minutes before the start, the confirmation offers cancelling: $isOffered',
  async ({minutesBeforeStart, isOffered}) => {
    server.clock.set(subMinutes('2027-05-12T17:00:00Z', minutesBeforeStart));
    await book().expect(201);
    expect((await waitForMails(server, 1))[0]?.text.includes('You can cancel')).toBe(isOffered);
  },
);

test('an SMTP outage delays the confirmation and does not fail the booking', async () => {
  server.smtp.isAvailable = false;
  await book().expect(201);
  await server.runJobs();
  server.smtp.isAvailable = true;
  expect((await waitForMails(server, 1))[0]?.subject).toContain('Your court is reserved');
});

test('a refused booking queues no mail', async () => {
  await insertReservation(server, fixture.club.boardMember, fixture.club, SLOT);
  await book().expect(409);
  const jobs = await server.database.execute(
    sql`SELECT FROM pgboss.job WHERE name = 'send-reservation-mail'`,
  );
  expect(jobs.rowCount).toBe(0);
});

test('cancelling twice cancels once', async () => {
  const {id} = await insertReservation(server, fixture.player, fixture.club, SLOT);
  await Promise.all([cancel(id).expect(200), cancel(id).expect(200)]);
  await server.runJobs();
  expect(await waitForMails(server, 1)).toHaveLength(1);
});

test("a cancellation's calendar file removes the event", async () => {
  const {id} = await insertReservation(server, fixture.player, fixture.club, SLOT);
  await cancel(id);
  const [mail] = await waitForMails(server, 1);
  expect(mail?.attachments[0]?.content).toMatch(new RegExp(`METHOD:CANCEL.*UID:${id}`, 's'));
});
