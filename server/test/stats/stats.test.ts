import {expect, test} from 'vitest';
import {MAX_RATING_POINTS, type Stats} from '../../src/modules/stats/schemas.ts';
import {createLocation, type TestPlayer} from '../support/factories.ts';
import {setUpGameRecorder} from '../support/gameRecorder.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function getStats(player: TestPlayer): Promise<Stats> {
  return (await player.api.get('/me/stats').expect(200)).body;
}

test('an abandoned game counts nowhere', async () => {
  const {player, recordAbandonedGame} = await setUpGameRecorder(server);
  await recordAbandonedGame();
  expect(await getStats(player)).toEqual({
    rating: 1000,
    ratingChangeThisMonth: 0,
    games: 0,
    wins: 0,
    winPercentage: 0,
    averagePointsPerEnd: 0,
    ratingHistory: [],
    locations: [],
  });
});

test('games and wins are summed over all locations', async () => {
  const {player, recordGame} = await setUpGameRecorder(server);
  await recordGame();
  await recordGame({location: await createLocation(server), score: [2, 13]});
  expect(await getStats(player)).toMatchObject({games: 2, wins: 1, winPercentage: 50});
});

test("points per end are the own team's points divided by all ends", async () => {
  const {player, recordGame} = await setUpGameRecorder(server);
  const wonGame = await recordGame({score: [13, 8]});
  const lostGame = await recordGame({score: [4, 13]});
  expect((await getStats(player)).averagePointsPerEnd).toBe(
    17 / (wonGame.ends.length + lostGame.ends.length),
  );
});

test('the rating history starts before the first game', async () => {
  const {player, recordGame} = await setUpGameRecorder(server);
  const firstGame = await recordGame();
  const secondGame = await recordGame({score: [0, 13]});
  expect((await getStats(player)).ratingHistory).toEqual([
    {at: firstGame.startedAt, rating: 1000},
    {at: firstGame.endedAt, rating: 1016},
    {at: secondGame.endedAt, rating: 999},
  ]);
});

test('a long rating history is sampled and ends at the current rating', async () => {
  const {player, recordGame} = await setUpGameRecorder(server);
  for (let index = 0; index < MAX_RATING_POINTS; index++) {
    await recordGame();
  }
  const {rating, ratingHistory} = await getStats(player);
  expect(ratingHistory.length).toBeLessThanOrEqual(MAX_RATING_POINTS);
  expect([ratingHistory[0].rating, ratingHistory.at(-1)?.rating]).toEqual([1000, rating]);
});

test("this month's change follows the Amsterdam calendar", async () => {
  server.clock.set('2027-06-10T12:00:00Z');
  const {player, recordGame} = await setUpGameRecorder(server);
  await recordGame({startedAt: new Date('2027-05-31T22:00:00+02:00')});
  await recordGame({startedAt: new Date('2027-06-01T00:05:00+02:00')});
  expect(await getStats(player)).toMatchObject({rating: 1031, ratingChangeThisMonth: 15});
});

test('locations are listed with the best rank first', async () => {
  const {player, location, recordGame} = await setUpGameRecorder(server);
  const museumplein = await createLocation(server, {name: 'Museumplein'});
  await recordGame({location: museumplein, score: [8, 13]});
  await recordGame();
  expect((await getStats(player)).locations).toEqual([
    {locationId: location.id, locationName: 'Sarphatipark', rank: 1, games: 1},
    {locationId: museumplein.id, locationName: 'Museumplein', rank: 2, games: 1},
  ]);
});
