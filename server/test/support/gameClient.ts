import {randomUUID} from 'node:crypto';
import type {Game, Team} from '../../src/modules/games/schemas.ts';
import {createLocation, createPlayer} from './factories.ts';
import {createLiveGame, type GameValues} from './gameFactories.ts';
import type {TestServer} from './testServer.ts';
import {connectSocket} from './testSocket.ts';

export interface GameReply {
  type: string;
  clientId: string;
  reason?: string;
  game: Game;
}

export type GameClient = Awaited<ReturnType<typeof createGameClient>>;

/** The command that adds an end to the history in `game`. */
export function createEndCommand(game: Game, team: Team, points: number) {
  return {
    type: 'end_entered',
    clientId: randomUUID() as string,
    gameId: game.id,
    index: game.ends.length + 1,
    previousEndClientId: game.ends.at(-1)?.clientId ?? null,
    team,
    points,
  };
}

export function createUndoCommand(game: Game, endClientId = game.ends.at(-1)?.clientId) {
  return {type: 'end_undone', clientId: randomUUID() as string, gameId: game.id, endClientId};
}

/** A new player with an open socket. */
export async function createGameClient(
  server: TestServer,
  values?: Parameters<typeof createPlayer>[1],
) {
  const player = await createPlayer(server, values);
  const connection = await connectSocket(server, player);
  const waitForMessage = async (fields: Record<string, unknown>) =>
    (await connection.waitForMessage(fields)) as unknown as GameReply;

  /** Resolves with the acknowledgement or refusal. */
  function sendCommand(command: {type: string; clientId?: string; [field: string]: unknown}) {
    const {clientId = randomUUID()} = command;
    connection.send({...command, clientId});
    return waitForMessage({clientId});
  }

  return {
    ...player,
    ...connection,
    waitForMessage,
    sendCommand,
    joinLobby: (court: {id: string}) => sendCommand({type: 'join_lobby', courtId: court.id}),
    enterEnd: (game: Game, team: Team, points: number) =>
      sendCommand(createEndCommand(game, team, points)),
    getGame: async ({id}: {id: string}): Promise<Game> =>
      (await player.api.get(`/games/${id}`).expect(200)).body,
  };
}

/** Fills a lobby at a new location with `playerCount` players, of whom the first is the creator. */
export async function setUpLobby(server: TestServer, playerCount: number) {
  const location = await createLocation(server);
  const [court, otherCourt] = location.courts;
  const clients: GameClient[] = [];
  for (let index = 0; index < playerCount; index++) {
    clients.push(await createGameClient(server, {displayName: `Player ${index + 1}`}));
    await clients[index].joinLobby(court);
  }
  const [creator, guest] = clients;
  const game: Game = (await creator.api.get('/games/current')).body.game;
  return {location, court, otherCourt, clients, creator, guest, game, gameId: game.id};
}

/** A live 1v1 at a new location: `creator` is team A, and `opponent`, connected to `opponentServer`, is team B. */
export async function setUpLiveGame(
  server: TestServer,
  {opponentServer = server, ...values}: Partial<GameValues> & {opponentServer?: TestServer} = {},
) {
  const location = await createLocation(server);
  const [court] = location.courts;
  const creator = await createGameClient(server);
  const opponent = await createGameClient(opponentServer, {displayName: 'Anouk Visser'});
  const game = await createLiveGame(server, {
    court,
    teamA: [creator],
    teamB: [opponent],
    ...values,
  });
  return {location, court, creator, opponent, game};
}
