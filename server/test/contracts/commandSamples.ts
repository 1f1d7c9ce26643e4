import type {TestPlayer} from '../support/factories.ts';
import {createEndCommand, createUndoCommand} from '../support/gameClient.ts';
import type {TestSocket} from '../support/testSocket.ts';
import type {Scenario} from './scenario.ts';

export interface CommandSample {
  sender: TestPlayer;
  command: {type: string} & Record<string, unknown>;
}

/** A valid message for each socket command. */
export function createCommandSamples(scenario: Scenario): CommandSample[] {
  const {player, friend, liveGame, lobby, lobbyCreator, lobbyGuest, buzz} = scenario;
  const clientId = 'sample';
  const lobbyFields = {clientId, gameId: lobby.id};
  const teams = {A: [lobbyGuest.id], B: [lobbyCreator.id]};
  return [
    {sender: player, command: {type: 'ping'}},
    {sender: player, command: {type: 'acknowledge_push', buzzId: buzz.id}},
    {sender: friend, command: {type: 'join_lobby', clientId, courtId: lobby.courtId}},
    {sender: lobbyCreator, command: {type: 'update_lobby', ...lobbyFields, format: '1v1', teams}},
    {sender: lobbyCreator, command: {type: 'remove_player', ...lobbyFields, userId: lobbyGuest.id}},
    {sender: lobbyCreator, command: {type: 'start', ...lobbyFields}},
    {sender: player, command: createEndCommand(liveGame, 'A', 2)},
    {sender: player, command: createUndoCommand(liveGame)},
    {sender: player, command: {type: 'abandon_game', clientId, gameId: liveGame.id}},
  ];
}

/**
 * Sends `data` and returns the replies, which for some commands are none. A connection handles its
 * messages in order, so the refusal of a second, unknown command marks the end of the first.
 */
export async function exchangeMessage(connection: TestSocket, data: string | Buffer) {
  connection.socket.send(data);
  connection.send({type: 'unknown', clientId: 'end-marker'});
  await connection.waitForMessage({clientId: 'end-marker'});
  return connection.unreadMessages.splice(0);
}
