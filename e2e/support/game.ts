import {createLiveGame} from '../../server/test/support/gameFactories.ts';
import {createSticker} from '../../server/test/support/stickerFactories.ts';
import type {TestServer} from '../../server/test/support/testServer.ts';
import {createLocation, createPlayer, expect} from './fixtures.ts';
import type {Phone, PhoneOptions} from './phone.ts';

type Team = 'A' | 'B';

interface GameFixtures {
  server: TestServer;
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export async function scanWithPlayTab(phone: Phone, value: string) {
  await phone.updateSettings({cameraPermission: 'granted'});
  await phone.press('Play', 'tab');
  await phone.scanCode(value);
}

/** The numerals show an end before the keys lock, and a tap in between is ignored. */
async function waitForDeferredRender(phone: Phone) {
  await expect(async () => {
    const numerals = await phone.page
      .getByTestId(/^score-[AB]$/)
      .visible()
      .allTextContents();
    await expectScore(phone, numerals.map(Number), {timeout: 1000});
  }).toPass({timeout: 20_000});
}

export async function enterEnd(phone: Phone, team: Team, points: number) {
  await waitForDeferredRender(phone);
  await phone.press(`Team ${team} scored ${points}`);
}

export async function enterWinningEnd(phone: Phone, team: Team, points: number) {
  await enterEnd(phone, team, points);
  await phone.press(`Score ${points} and win`);
}

export async function undoLastEnd(phone: Phone) {
  await phone.press('Undo last end');
  await phone.press(/^Undo end \d+$/);
}

export function getEnds(phone: Phone) {
  return phone.getControl(/^End \d+: /, 'listitem');
}

export async function expectScore(phone: Phone, [A, B]: number[], options?: {timeout: number}) {
  for (const [team, points] of Object.entries({A, B})) {
    const panel = phone.getControl(new RegExp(`^Team ${team}, .*: ${points} points?$`), 'group');
    await expect(panel).toBeVisible(options);
  }
}

/** Two players, each with a phone on the map, and a linked sticker on court 2. */
export async function setUpCourt({server, openPhone}: GameFixtures) {
  const location = await createLocation(server);
  const sticker = await createSticker(server, {courtId: location.courts[1].id});
  const sanne = await openPhone({player: await createPlayer(server)});
  const anouk = await openPhone({
    player: await createPlayer(server, {displayName: 'Anouk Visser'}),
  });
  return {location, sticker, sanne, anouk};
}

export async function resumeGame(phone: Phone) {
  await phone.press(/^Resume game/);
  await phone.expectText(/^Live · /);
}

/** A live 1v1 at `score` on both phones' Live Score. Sanne is team A and the creator. */
export async function openLiveGame(
  {server, openPhone}: GameFixtures,
  score: [number, number] = [0, 0],
) {
  const location = await createLocation(server);
  const creator = await createPlayer(server);
  const opponent = await createPlayer(server, {displayName: 'Anouk Visser'});
  const court = location.courts[1];
  const game = await createLiveGame(server, {court, teamA: [creator], teamB: [opponent], score});
  const sanne = await openPhone({player: creator});
  const anouk = await openPhone({player: opponent});
  await resumeGame(sanne);
  await resumeGame(anouk);
  return {location, game, sanne, anouk};
}
