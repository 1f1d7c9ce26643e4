import {act, screen, waitFor} from '@testing-library/react-native';
import type {Game} from 'data/realtime/liveGame/score';
import type {TestDevice} from '../../../test/createTestDevice';
import {
  COURT_ID,
  createDeviceInGame,
  createGame,
  emitGame,
  opponent,
  ownPlayer,
} from '../../../test/fixtures/liveGame';
import {createSignedInDevice, press, renderApp} from '../../../test/renderApp';

const LOBBY_URL = `carreau://courts/${COURT_ID}`;

const createLobby = (values?: Partial<Game>) =>
  createGame({status: 'lobby', startedAt: null, ...values});

function answerJoin({socketServer}: TestDevice, reply: object) {
  socketServer.onCommand = ({type, clientId}) =>
    type === 'join_lobby' && socketServer.emit({type, clientId, ...reply});
}

async function openLobby(reply: object, device = createSignedInDevice()) {
  answerJoin(device, reply);
  await renderApp(device, LOBBY_URL);
  return device;
}

async function joinLobby(values?: Partial<Game>, device?: TestDevice) {
  const joinedDevice = await openLobby({game: createLobby(values)}, device);
  await screen.findByText('Court 2');
  return joinedDevice;
}

function expectLastCommand({socketServer}: TestDevice, expected: object) {
  return waitFor(() => expect(socketServer.commands.at(-1)).toMatchObject(expected));
}

test('Start is disabled, and says what is missing', async () => {
  await joinLobby({players: [ownPlayer]});
  expect(screen.getByText('Team B needs one more player')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
});

test('only the creator has Start', async () => {
  await joinLobby({createdBy: opponent.userId});
  expect(screen.queryByRole('button', {name: 'Start'})).toBeNull();
});

test('the creator moves a player to the other team', async () => {
  const device = await joinLobby();
  await press(/Anouk Visser/);
  await press('Move to Team A');
  await expectLastCommand(device, {
    type: 'update_lobby',
    teams: {A: [ownPlayer.userId, opponent.userId], B: []},
  });
});

test('the creator removes a player', async () => {
  const device = await joinLobby();
  await press(/Anouk Visser/);
  await press('Remove player');
  await expectLastCommand(device, {type: 'remove_player', userId: opponent.userId});
});

test('going back leaves the lobby', async () => {
  const device = await joinLobby();
  await press('Back');
  await expectLastCommand(device, {type: 'remove_player', userId: ownPlayer.userId});
});

test('the start of the game opens Live Score without leaving the game', async () => {
  const device = await joinLobby();
  await emitGame(device, 'start', createGame({revision: 2}));
  await screen.findByRole('heading', {name: /^End 1/});
  expect(device.socketServer.commands).toHaveLength(1);
});

test('a game that was played while the phone was disconnected opens its summary', async () => {
  const device = await joinLobby();
  device.api.respond(
    'get',
    '/games/{id}',
    createGame({revision: 9, status: 'finished', scoreA: 13}),
  );
  await act(async () => device.socketServer.emit({type: 'resync'}));
  expect(await screen.findByText('You won!')).toBeOnTheScreen();
});

test('a removed player is told so', async () => {
  const device = await joinLobby();
  await emitGame(device, 'remove_player', createLobby({revision: 2, players: [opponent]}));
  expect(screen.getByText("You're not in this game")).toBeOnTheScreen();
});

test('an expired lobby offers a new one', async () => {
  const device = await openLobby({game: createLobby({lobbyExpiresAt: new Date().toISOString()})});
  await screen.findByText('Time is up');
  answerJoin(device, {game: createLobby({id: 'game-2'})});
  await press('Start again');
  expect(await screen.findByText('Court 2')).toBeOnTheScreen();
});

test("the countdown follows the server's clock when the phone's is an hour ahead", async () => {
  const device = createSignedInDevice();
  device.api.clockOffsetMs = -3_600_000;
  const lobbyExpiresAt = new Date(Date.now() + device.api.clockOffsetMs + 290_000).toISOString();
  await joinLobby({lobbyExpiresAt}, device);
  expect(screen.getByText(/^4:\d\d left$/)).toBeOnTheScreen();
});

test('a court that no longer exists offers no retry', async () => {
  await openLobby({type: 'refused', reason: 'not_found'});
  await screen.findByText('This is no longer available.');
  expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
});

test('a full lobby says what to do next', async () => {
  await openLobby({type: 'refused', reason: 'lobby_full'});
  expect(
    await screen.findByText(/already has six players\. Choose another court/),
  ).toBeOnTheScreen();
});

test('a court that is reserved now says so', async () => {
  const device = createSignedInDevice();
  device.api.respond('get', '/courts/{id}/current-reservation', {
    reservation: {end: new Date().toISOString(), isOwn: false},
  });
  await joinLobby({}, device);
  expect(await screen.findByText(/This court is reserved now/)).toBeOnTheScreen();
});

describe('with another live game', () => {
  const liveGame = createGame({id: 'live-game'});
  const refusal = {type: 'refused', reason: 'already_in_game', game: liveGame};

  test('Resume opens that game', async () => {
    await openLobby(refusal);
    await press('Resume game');
    expect(await screen.findByRole('heading', {name: /^End 1/})).toBeOnTheScreen();
  });

  test('an offline player is told that joining needs a connection', async () => {
    const device = await openLobby(refusal);
    await screen.findByText("You're already in a game");
    await act(async () => device.setOnline(false));
    expect(screen.getByText(/Starting a game needs a connection/)).toBeOnTheScreen();
  });

  test('Abandon joins the lobby once the server has acknowledged it', async () => {
    const device = await openLobby(refusal);
    await press('Abandon it and join');
    await press('Abandon game');
    await expectLastCommand(device, {type: 'abandon_game', gameId: liveGame.id});
    answerJoin(device, {game: createLobby()});
    const {clientId} = device.socketServer.commands.at(-1);
    await emitGame(
      device,
      'abandon_game',
      {...liveGame, revision: 2, status: 'abandoned'},
      clientId,
    );
    expect(await screen.findByText('Court 2')).toBeOnTheScreen();
  });

  test('the next game reuses the Live Score below the lobby', async () => {
    const device = await openLobby({game: createLobby()}, createDeviceInGame(liveGame));
    await screen.findByText("You're already in a game");
    await emitGame(device, 'abandon_game', {...liveGame, revision: 2, status: 'abandoned'});
    await screen.findByText('The teams are complete');
    await emitGame(device, 'start', createGame({revision: 2}));
    await screen.findByRole('heading', {name: /^End 1/});
    expect(screen.getAllByText(/^Live · /, {includeHiddenElements: true})).toHaveLength(1);
  });
});
