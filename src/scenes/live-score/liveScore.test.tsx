import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {TestDevice} from '../../../test/createTestDevice';
import {
  appendEnd,
  createDeviceInGame,
  createGame,
  emitGame,
  opponent,
  ownPlayer,
} from '../../../test/fixtures/liveGame';
import {createSignedInDevice, press, renderApp} from '../../../test/renderApp';

const DOUBLE_TAP_INTERVAL_MS = 300;

afterEach(() => jest.useRealTimers());

const emptyGame = createGame();
const gameAt11 = appendEnd(appendEnd(appendEnd(emptyGame, 'A', 6), 'B', 4), 'A', 5);
const finishedGame = {
  ...appendEnd(gameAt11, 'A', 2),
  status: 'finished' as const,
  players: [
    {...ownPlayer, ratingAfter: 1056},
    {...opponent, ratingAfter: 986},
  ],
};

async function openGame(game = emptyGame) {
  const device = createDeviceInGame(game);
  await renderApp(device);
  await screen.findByText(/^Live · /);
  return device;
}

const goOffline = (device: TestDevice) => act(async () => device.setOnline(false));

async function confirmWin() {
  fireEvent.press(await screen.findByRole('button', {name: 'Score 2 and win', disabled: false}));
}

async function refuseEnd(device: TestDevice, reason: string, game: typeof emptyGame) {
  await waitFor(() => expect(device.socketServer.commands).toHaveLength(1));
  const [{clientId}] = device.socketServer.commands;
  await act(async () => device.socketServer.emit({type: 'refused', clientId, reason, game}));
}

test('one tap shows the end as pending', async () => {
  await openGame();
  await press('Team B scored 4');
  expect(await screen.findByLabelText('End 1: Team B scored 4, waiting to sync')).toBeOnTheScreen();
});

test('the keys ignore a tap right after an end', async () => {
  const device = await openGame();
  await emitGame(device, 'end_entered', appendEnd(emptyGame, 'A', 1));
  expect(screen.getByLabelText('Team A scored 1')).toBeDisabled();
});

test('the winner of the last end throws the jack', async () => {
  await openGame(gameAt11);
  expect(screen.getByText(/Team A throws the jack/)).toBeOnTheScreen();
});

test.each([
  ['ahead', -3_600_000],
  ['behind', 3_600_000],
])(
  "the duration follows the server's clock when the phone's is an hour %s",
  async (_, clockOffsetMs) => {
    const startedAt = new Date(Date.now() + clockOffsetMs - 21 * 60_000).toISOString();
    const device = createDeviceInGame(createGame({startedAt}));
    device.api.clockOffsetMs = clockOffsetMs;
    await renderApp(device);
    expect(await screen.findByText(/^Live · 2\d min · /)).toBeOnTheScreen();
  },
);

test('too many points offer the winning score as one tap', async () => {
  const {socketServer} = await openGame(gameAt11);
  await press('Team A scored 3');
  await screen.findByText('Max 13');
  await confirmWin();
  await waitFor(() => expect(socketServer.commands).toMatchObject([{team: 'A', points: 2}]));
});

test('the winning end is not sent before its confirmation', async () => {
  const {socketServer} = await openGame(gameAt11);
  await press('Team A scored 2');
  await screen.findByText('Does Team A win?');
  expect(socketServer.commands).toEqual([]);
});

test('a double tap on the winning key does not confirm the win', async () => {
  jest.useFakeTimers();
  await openGame(gameAt11);
  fireEvent.press(screen.getByLabelText('Team A scored 2'));
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  expect(screen.getByLabelText('Score 2 and win')).toBeDisabled();
});

test("a confirmation closes when another player's end arrives", async () => {
  const device = await openGame(gameAt11);
  await press('Undo last end');
  await emitGame(device, 'end_entered', appendEnd(gameAt11, 'B', 1));
  expect(screen.queryByText(/^Undo end/)).toBeNull();
});

test('a win entered offline waits to sync', async () => {
  await goOffline(await openGame(gameAt11));
  await press('Team A scored 2');
  await confirmWin();
  expect(await screen.findByText(/Team A wins.*waiting to sync/)).toBeOnTheScreen();
});

test("a player who is not the creator cannot undo another player's end", async () => {
  await openGame({...gameAt11, createdBy: opponent.userId});
  await press('Undo last end');
  expect(await screen.findByText(/^Only the player who entered this end/)).toBeOnTheScreen();
});

test('abandoning is sent after its confirmation', async () => {
  const {socketServer} = await openGame();
  await press('More options');
  await press('Abandon game');
  await screen.findByText('Abandon this game?');
  await press('Abandon game');
  await waitFor(() => expect(socketServer.commands).toMatchObject([{type: 'abandon_game'}]));
});

test('a failed write is shown', async () => {
  const {services} = await openGame();
  const {setItem} = services.storage;
  const writeItem = setItem.getMockImplementation();
  setItem.mockImplementation((key, value) =>
    key.endsWith(':commands') ? Promise.reject(new Error('Disk full')) : writeItem(key, value),
  );
  await press('Team A scored 1');
  expect(await screen.findByText(/couldn't save that/)).toBeOnTheScreen();
});

test('the screen stays awake until the player leaves it', async () => {
  const {keepAwake} = (await openGame()).services;
  expect(keepAwake.activate).toHaveBeenCalled();
  await press('Back');
  await waitFor(() => expect(keepAwake.deactivate).toHaveBeenCalled());
});

test('a new score is spoken once speech is on', async () => {
  const device = await openGame();
  await press('More options');
  await press('Speak the score');
  await waitFor(() => expect(device.services.speech.speak).toHaveBeenCalled());
  await emitGame(device, 'end_entered', appendEnd(emptyGame, 'B', 3));
  expect(device.services.speech.speak).toHaveBeenLastCalledWith('Team A 0, Team B 3', 'en');
});

test('a resync reloads the game', async () => {
  const device = await openGame();
  device.api.respond('get', '/games/{id}', gameAt11);
  await act(async () => device.socketServer.emit({type: 'resync'}));
  expect(await screen.findByLabelText('Team A, You: 11 points')).toBeOnTheScreen();
});

test('an equal end from another player shows "already entered"', async () => {
  const device = await openGame();
  await press('Team A scored 3');
  await refuseEnd(device, 'already_entered', appendEnd(emptyGame, 'A', 3));
  expect(await screen.findByText(/already entered/)).toBeOnTheScreen();
});

test('an end for a game that has finished meanwhile is shown before it is discarded', async () => {
  const device = await openGame(gameAt11);
  await press('Team B scored 1');
  await refuseEnd(device, 'already_entered', finishedGame);
  await screen.findByText('End 4: Team B scored 1');
  await press('Discard my end');
  expect(await screen.findByText('You won!')).toBeOnTheScreen();
});

test('resolving a conflict hides its warning', async () => {
  jest.useFakeTimers();
  const device = await openGame();
  await press('Team A scored 3');
  await refuseEnd(device, 'already_entered', appendEnd(emptyGame, 'A', 2));
  await screen.findByText(/^Your ends don't match/);
  await press('Discard my end');
  await waitFor(() => expect(screen.queryByText('The scores differ')).toBeNull());
  expect(screen.queryByText(/^Your ends don't match/)).toBeNull();
});

test('conflicting ends cannot be added beyond 13', async () => {
  const device = await openGame();
  await press('Team A scored 3');
  await refuseEnd(device, 'already_entered', gameAt11);
  await press(/End 1: Team A scored 3/, 'checkbox');
  expect(screen.getByRole('button', {name: 'Add 1 end'})).toBeDisabled();
});

test('a conflicting end is unticked when another phone enters it meanwhile', async () => {
  const device = await openGame();
  await press('Team A scored 3');
  await refuseEnd(device, 'index_mismatch', emptyGame);
  await screen.findByRole('checkbox', {checked: true});
  await emitGame(device, 'end_entered', appendEnd(emptyGame, 'A', 3));
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a live game from the server is pinned above the tabs', async () => {
  const device = createSignedInDevice();
  device.api.respond('get', '/games/current', {game: gameAt11});
  await renderApp(device);
  await press('Resume game. Live game. Team A 11, Team B 4');
  expect(await screen.findByRole('heading', {name: /^End 4/})).toBeOnTheScreen();
});

test('signing out warns about unsent ends', async () => {
  await goOffline(await openGame());
  await press('Team A scored 3');
  await screen.findByText(/1 end is saved/);
  await press('Back');
  await press('Profile');
  await press('Sign out');
  expect(await screen.findByText(/1 end/)).toBeOnTheScreen();
});

describe('after the winning end', () => {
  async function finishGame() {
    const device = await openGame(gameAt11);
    device.api.respond('get', '/games/{id}', finishedGame);
    await emitGame(device, 'game_finished', finishedGame);
    await screen.findByText('You won!');
    return device;
  }

  test("the summary shows each player's rating change", async () => {
    await finishGame();
    expect(screen.getByText('+14')).toBeOnTheScreen();
    expect(screen.getByText('−14')).toBeOnTheScreen();
  });

  test("the player's own rating is reloaded", async () => {
    const {api} = await finishGame();
    await waitFor(() => expect(api.listRequests('get', '/me').length).toBeGreaterThan(1));
  });

  test('the shared text has the names, score and location', async () => {
    const {services} = await finishGame();
    await press('Share');
    expect(services.share.shareText).toHaveBeenCalledWith(
      'Pétanque at Sarphatipark: Sanne Evers 13 – 4 Anouk Visser. Scored with Carreau.',
    );
  });
});
