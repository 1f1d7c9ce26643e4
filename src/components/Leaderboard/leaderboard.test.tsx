import {screen} from '@testing-library/react-native';
import type {Schemas} from 'data/api';
import {createDeviceAtCourt, SARPHATIPARK_LINK} from '../../../test/fixtures/locations';
import {press, renderApp} from '../../../test/renderApp';

function createEntry(rank: number): Schemas['LeaderboardEntry'] {
  return {
    rank,
    userId: `user-${rank}`,
    displayName: `Player ${rank}`,
    points: 100 - rank,
    wins: 1,
    games: 5,
  };
}

async function renderLeaderboard(values: Partial<Schemas['Leaderboard']>) {
  const device = createDeviceAtCourt();
  const items = Array.from({length: 20}, (_, index) => createEntry(index + 1));
  device.api.respond('get', '/locations/{id}/leaderboard', {
    items,
    ownEntry: null,
    nextPlayer: null,
    ...values,
  });
  await renderApp(device, SARPHATIPARK_LINK);
}

async function listShownRanks() {
  const rows = await screen.findAllByLabelText(/^Rank \d+/);
  return rows.map(row => Number(row.props['aria-label'].match(/\d+/)));
}

test('the top entry is the boss', async () => {
  await renderLeaderboard({});
  expect(
    await screen.findByLabelText('Rank 1, Player 1, Boss, 99 points, 1 win, 5 games'),
  ).toBeOnTheScreen();
});

test("the top three are followed by the player's own row", async () => {
  await renderLeaderboard({ownEntry: createEntry(24)});
  expect(await listShownRanks()).toEqual([1, 2, 3, 24]);
});

test('"Show all 20" lists each player once', async () => {
  await renderLeaderboard({ownEntry: createEntry(7)});
  await press('Show all 20');
  expect(await listShownRanks()).toHaveLength(20);
});

test('the player sees the points that pass the next player', async () => {
  await renderLeaderboard({
    ownEntry: createEntry(24),
    nextPlayer: {displayName: 'Maud', pointsToPass: 3},
  });
  expect(await screen.findByText('3 more points to pass Maud')).toBeOnTheScreen();
});

test('the boss is congratulated', async () => {
  await renderLeaderboard({ownEntry: createEntry(1)});
  expect(await screen.findByText(/You're the boss here/)).toBeOnTheScreen();
});

test('a player without an entry is told how to get one', async () => {
  await renderLeaderboard({});
  expect(await screen.findByText('Finish a game here to join the leaderboard.')).toBeOnTheScreen();
});

test('a location without games has no boss yet', async () => {
  await renderLeaderboard({items: []});
  expect(await screen.findByText('No boss yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const device = createDeviceAtCourt();
  device.api.refuse('get', '/locations/{id}/leaderboard', 429, 'too_many_requests');
  await renderApp(device, SARPHATIPARK_LINK);
  await screen.findByText("That didn't load");
  device.api.respond('get', '/locations/{id}/leaderboard', {
    items: [createEntry(1)],
    ownEntry: null,
    nextPlayer: null,
  });
  await press('Try again');
  expect(await listShownRanks()).toEqual([1]);
});
