import {describe, expect, test} from 'vitest';
import {locations} from '../../src/modules/locations/tables.ts';
import {createGameClient, setUpLobby} from '../support/gameClient.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

function createUpdateCommand(
  gameId: string,
  format: string,
  teamA: {id: string}[],
  teamB: {id: string}[],
) {
  return {
    type: 'update_lobby',
    gameId,
    format,
    teams: {A: teamA.map(({id}) => id), B: teamB.map(({id}) => id)},
  };
}

describe('update_lobby', () => {
  test('sets the format and the teams', async () => {
    const {creator, guest, gameId} = await setUpLobby(server, 3);
    const {game} = await creator.sendCommand(
      createUpdateCommand(gameId, '1v1', [guest], [creator]),
    );
    expect(game).toMatchObject({format: '1v1', players: [{team: 'B'}, {team: 'A'}, {team: null}]});
  });

  test('a later player gets no team when the chosen format is full', async () => {
    const {creator, guest, court, gameId} = await setUpLobby(server, 2);
    await creator.sendCommand(createUpdateCommand(gameId, '1v1', [creator], [guest]));
    const {game} = await (await createGameClient(server)).joinLobby(court);
    expect(game).toMatchObject({format: '1v1', players: [{team: 'A'}, {team: 'B'}, {team: null}]});
  });

  test('a later player joins the smaller team while the chosen format has room', async () => {
    const {creator, guest, court, gameId} = await setUpLobby(server, 2);
    await creator.sendCommand(createUpdateCommand(gameId, '3v3', [creator, guest], []));
    const {game} = await (await createGameClient(server)).joinLobby(court);
    expect(game).toMatchObject({format: '3v3', players: [{team: 'A'}, {team: 'A'}, {team: 'B'}]});
  });

  test('cannot add a player who is not in the lobby', async () => {
    const {creator, gameId} = await setUpLobby(server, 1);
    const outsider = await createGameClient(server);
    const {game} = await creator.sendCommand(
      createUpdateCommand(gameId, '1v1', [creator], [outsider]),
    );
    expect(game.players).toMatchObject([{userId: creator.id}]);
  });

  test('refuses a player in both teams', async () => {
    const {creator, gameId} = await setUpLobby(server, 1);
    const reply = await creator.sendCommand(
      createUpdateCommand(gameId, '1v1', [creator], [creator]),
    );
    expect(reply.reason).toBe('invalid_request');
  });

  test('is for the creator only', async () => {
    const {guest, gameId} = await setUpLobby(server, 2);
    expect((await guest.sendCommand(createUpdateCommand(gameId, '2v2', [], []))).reason).toBe(
      'not_creator',
    );
  });

  test('cannot change the teams of a live game', async () => {
    const {creator, guest, gameId} = await setUpLobby(server, 2);
    const {game} = await creator.sendCommand({type: 'start', gameId});
    const reply = await creator.sendCommand(createUpdateCommand(gameId, '1v1', [guest], [creator]));
    expect(reply).toMatchObject({reason: 'already_in_game', game});
  });
});

describe('remove_player', () => {
  test('tells the removed player too', async () => {
    const {creator, guest, gameId} = await setUpLobby(server, 2);
    await creator.sendCommand({type: 'remove_player', gameId, userId: guest.id});
    expect((await guest.waitForMessage({type: 'remove_player'})).game.players).toMatchObject([
      {userId: creator.id},
    ]);
  });

  test('makes the next player the creator when the creator leaves', async () => {
    const {creator, guest, gameId} = await setUpLobby(server, 3);
    const {game} = await creator.sendCommand({type: 'remove_player', gameId, userId: creator.id});
    expect(game.createdBy).toBe(guest.id);
  });

  test('turns three players into a complete 1v1', async () => {
    const {guest, gameId} = await setUpLobby(server, 3);
    const {game} = await guest.sendCommand({type: 'remove_player', gameId, userId: guest.id});
    expect(game).toMatchObject({format: '1v1', players: [{team: 'A'}, {team: 'B'}]});
  });

  test('refuses a guest who removes someone else', async () => {
    const {creator, guest, gameId} = await setUpLobby(server, 2);
    expect(
      (await guest.sendCommand({type: 'remove_player', gameId, userId: creator.id})).reason,
    ).toBe('not_creator');
  });

  test('closes the lobby when the last player leaves', async () => {
    const {creator, location, gameId} = await setUpLobby(server, 1);
    await creator.sendCommand({type: 'remove_player', gameId, userId: creator.id});
    await creator.api.get(`/locations/${location.id}/lobbies`).expect(200, {items: []});
  });

  test('is acknowledged again when the player who left resends it', async () => {
    const {creator, gameId} = await setUpLobby(server, 1);
    const command = {type: 'remove_player', clientId: 'leave', gameId, userId: creator.id};
    const firstReply = await creator.sendCommand(command);
    expect(await creator.sendCommand(command)).toEqual(firstReply);
  });

  test('cannot remove a player from a live game', async () => {
    const {creator, guest, gameId} = await setUpLobby(server, 2);
    await creator.sendCommand({type: 'start', gameId});
    expect(
      (await guest.sendCommand({type: 'remove_player', gameId, userId: guest.id})).reason,
    ).toBe('already_in_game');
  });
});

describe('start', () => {
  test('makes a live 1v1 after two scans', async () => {
    const {creator, guest, gameId} = await setUpLobby(server, 2);
    await creator.sendCommand({type: 'start', gameId});
    const {game} = await guest.waitForMessage({type: 'start'});
    expect(game).toMatchObject({status: 'live', format: '1v1', startedAt: expect.any(String)});
  });

  test('leaves out a player without a team', async () => {
    const {creator, guest, clients, gameId} = await setUpLobby(server, 3);
    await creator.sendCommand(createUpdateCommand(gameId, '1v1', [creator], [guest]));
    await creator.sendCommand({type: 'start', gameId});
    expect((await clients[2].waitForMessage({type: 'start'})).game.players).toHaveLength(2);
    await clients[2].api.get('/games/current').expect(200, {game: null});
  });

  test('a second tap changes nothing', async () => {
    const {creator, gameId} = await setUpLobby(server, 2);
    const {game} = await creator.sendCommand({type: 'start', gameId});
    expect(await creator.sendCommand({type: 'start', gameId})).toMatchObject({type: 'start', game});
  });

  test('refuses teams that do not match the format', async () => {
    const {creator, gameId} = await setUpLobby(server, 3);
    expect((await creator.sendCommand({type: 'start', gameId})).reason).toBe('teams_incomplete');
  });

  test('is for the creator only', async () => {
    const {guest, gameId} = await setUpLobby(server, 2);
    expect((await guest.sendCommand({type: 'start', gameId})).reason).toBe('not_creator');
  });

  test('refuses an expired lobby', async () => {
    const {creator, gameId} = await setUpLobby(server, 2);
    server.clock.advance({minutes: 10});
    expect((await creator.sendCommand({type: 'start', gameId})).reason).toBe('lobby_expired');
  });

  test('refuses a location that was hidden after the lobby opened', async () => {
    const {creator, gameId} = await setUpLobby(server, 2);
    await server.database.update(locations).set({status: 'hidden'});
    expect((await creator.sendCommand({type: 'start', gameId})).reason).toBe('location_hidden');
  });
});
