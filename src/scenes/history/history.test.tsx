import {act, screen, waitFor} from '@testing-library/react-native';
import type {Schemas} from 'data/api';
import {createPastGame, createPastPlayer, stats} from '../../../test/fixtures/history';
import {createDeviceAtCourt} from '../../../test/fixtures/locations';
import {sanne} from '../../../test/fixtures/user';
import {Problem} from '../../../test/InMemoryApi';
import {press, renderApp} from '../../../test/renderApp';
import type {TestDevice} from '../../../test/createTestDevice';

const museumpleinGame = createPastGame({
  id: 'older-game',
  locationId: 'museumplein',
  locationName: 'Museumplein',
});

function createDeviceWithGames(items = [createPastGame()], playerStats: Schemas['Stats'] = stats) {
  const device = createDeviceAtCourt();
  device.api.respond('get', '/games', {items});
  device.api.respond('get', '/me/stats', playerStats);
  return device;
}

async function openHistory(device: TestDevice) {
  await renderApp(device);
  await press('History', 'tab');
}

async function openStats(device: TestDevice) {
  await openHistory(device);
  await press('Stats', 'tab');
}

const findGameRow = (name: RegExp) => screen.findByRole('button', {name});

describe('games', () => {
  test("a game is described from the player's own side", async () => {
    const players = [
      createPastPlayer('Anouk Visser', 'A', 1014),
      createPastPlayer(null, 'A', 1014),
      createPastPlayer(sanne.displayName, 'B', 986),
      createPastPlayer('Luc Lambert', 'B', 986),
    ];
    await openHistory(createDeviceWithGames([createPastGame({format: '2v2', players})]));
    expect(
      await findGameRow(
        /^Lost 8–13, Sarphatipark, .*, Against Anouk Visser and Former player, With Luc Lambert, rating −14$/,
      ),
    ).toBeOnTheScreen();
  });

  test('an abandoned game has no rating change', async () => {
    const players = [
      createPastPlayer(sanne.displayName, 'A', null),
      createPastPlayer('Anouk Visser', 'B', null),
    ];
    await openHistory(
      createDeviceWithGames([createPastGame({status: 'abandoned', scoreA: 9, players})]),
    );
    expect(await findGameRow(/^Abandoned 9–8, .*Anouk Visser$/)).toBeOnTheScreen();
  });

  test('a player without games is invited to start one', async () => {
    await openHistory(createDeviceWithGames([]));
    expect(await screen.findByText('Start your first game')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const device = createDeviceWithGames();
    device.api.refuse('get', '/games', 429, 'too_many_requests');
    await openHistory(device);
    await screen.findByText("That didn't load");
    device.api.respond('get', '/games', {items: [createPastGame()]});
    await press('Try again');
    expect(await findGameRow(/^Won 13–8/)).toBeOnTheScreen();
  });

  test('the end of the list loads the next page', async () => {
    const device = createDeviceWithGames();
    device.api.respond('get', '/games', ({query}) =>
      query.cursor === 'next'
        ? {items: [museumpleinGame]}
        : {items: [createPastGame()], nextCursor: 'next'},
    );
    await openHistory(device);
    expect(await findGameRow(/^Won 13–8, Museumplein/)).toBeOnTheScreen();
  });

  test('a failed next page keeps the loaded games', async () => {
    const device = createDeviceWithGames();
    device.api.respond('get', '/games', ({query}) =>
      query.cursor
        ? Promise.reject(new Problem(400, 'invalid_request'))
        : {items: [createPastGame()], nextCursor: 'next'},
    );
    await openHistory(device);
    await screen.findByText("Older games didn't load.");
    expect(await findGameRow(/^Won 13–8, Sarphatipark/)).toBeOnTheScreen();
  });

  test('the filter loads the games of a location that the first page lacks', async () => {
    const device = createDeviceWithGames();
    device.api.respond('get', '/games', ({query}) => ({
      items: [query.locationId === 'museumplein' ? museumpleinGame : createPastGame()],
    }));
    await openHistory(device);
    await press('Museumplein', 'radio');
    expect(await findGameRow(/^Won 13–8, Museumplein/)).toBeOnTheScreen();
  });

  test('offline, the filter narrows the loaded games', async () => {
    const device = createDeviceWithGames([createPastGame(), museumpleinGame]);
    await openHistory(device);
    await findGameRow(/^Won 13–8, Sarphatipark/);
    act(() => device.setOnline(false));
    await press('Museumplein', 'radio');
    await waitFor(() => expect(screen.getAllByRole('button', {name: /^Won/})).toHaveLength(1));
    expect(await findGameRow(/^Won 13–8, Museumplein/)).toBeOnTheScreen();
  });
});

describe('stats', () => {
  test.each(['Games: 9', 'Won: 67%', 'Points per end: 1.3'])('show "%s"', async label => {
    await openStats(createDeviceWithGames());
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  test("show this month's rating change", async () => {
    await openStats(createDeviceWithGames());
    expect(await screen.findByText('+58 this month')).toBeOnTheScreen();
  });

  test('the rating chart has a text alternative', async () => {
    await openStats(createDeviceWithGames());
    const name =
      'Rating chart: from 1000 on 2 May 2020 to 1058 on 28 May 2020. Lowest shown 984, highest 1058.';
    expect(await screen.findByRole('img', {name})).toBeOnTheScreen();
  });

  test('the first rank reads as boss', async () => {
    await openStats(createDeviceWithGames());
    expect(
      await screen.findByRole('button', {name: 'Museumplein, Boss, 4 games'}),
    ).toBeOnTheScreen();
  });

  test('a rank opens its location', async () => {
    await openStats(createDeviceWithGames());
    await press('Sarphatipark, Rank 24, 5 games');
    expect(await screen.findByText('Leaderboard')).toBeOnTheScreen();
  });

  test('a player without a finished game is told where the rating starts', async () => {
    await openStats(createDeviceWithGames([], {...stats, games: 0, rating: 1000}));
    expect(await screen.findByText(/starts at 1000/)).toBeOnTheScreen();
  });
});
