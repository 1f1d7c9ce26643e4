import {createOpenClub, type TestClub} from '../../server/test/support/reservationFactories.ts';
import type {TestServer} from '../../server/test/support/testServer.ts';
import type {Phone} from './phone.ts';

export * from '../../server/test/support/reservationFactories.ts';

export const MONDAY = '2027-05-10';
export const WEDNESDAY = '2027-05-12';

/** Freezes the server at Monday 10:00 in Amsterdam. Call it before creating players, whose sessions use that clock. */
export function createClubOnMonday(
  server: TestServer,
  options?: Parameters<typeof createOpenClub>[1],
) {
  server.clock.set(`${MONDAY}T08:00:00Z`);
  return createOpenClub(server, options);
}

export async function openReserve(phone: Phone, {locationId}: {locationId: string}): Promise<void> {
  await phone.openLink(`carreau://locations/${locationId}`);
  await phone.press('Reserve');
}

/** Chooses a slot on Wednesday, such as "Court 1, 19:00", and opens the confirm sheet. */
export async function chooseWednesdaySlot(phone: Phone, slotName: string): Promise<void> {
  await phone.press('Wednesday 12 May', 'tab');
  await phone.press(slotName, 'radio');
  await phone.press(/^Reserve Court \d+ · Wed/);
}

export async function openDashboard(phone: Phone, club: Pick<TestClub, 'name'>): Promise<void> {
  await phone.openLink('carreau://clubs');
  await phone.press(new RegExp(`^${club.name}`));
}

export async function pickValue(phone: Phone, mode: 'date' | 'time', value: string): Promise<void> {
  await phone.fill(`System ${mode} picker`, value);
  await phone.press('Done');
}
