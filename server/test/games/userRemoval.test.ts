import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {listGamesForExport, removeUserFromGames} from '../../src/modules/games/service.ts';
import {users} from '../../src/modules/users/tables.ts';
import {setUpLiveGame, setUpLobby} from '../support/gameClient.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

function deleteUser({id}: {id: string}) {
  return server.database.transaction(async transaction => {
    await removeUserFromGames(server.context, transaction, id);
    await transaction.delete(users).where(eq(users.id, id));
  });
}

test('a deleted creator leaves the lobby to the next player', async () => {
  const {creator, guest} = await setUpLobby(server, 2);
  await deleteUser(creator);
  const {game} = await guest.waitForMessage({type: 'remove_player'});
  expect(game).toMatchObject({createdBy: guest.id, players: [{userId: guest.id}]});
});

test("a deleted player's live game is abandoned", async () => {
  const {creator, opponent} = await setUpLiveGame(server);
  await deleteUser(creator);
  expect((await opponent.waitForMessage({type: 'abandon_game'})).game.status).toBe('abandoned');
});

test('a past game keeps a deleted player without a name', async () => {
  const {creator, opponent, game} = await setUpLiveGame(server, {score: [13, 8]});
  await deleteUser(creator);
  expect((await opponent.getGame(game)).players).toMatchObject([
    {userId: null, displayName: null, team: 'A', ratingAfter: 1016},
    {userId: opponent.id, ratingAfter: 984},
  ]);
});

test('a deletion during the winning end does not deadlock', async () => {
  for (let round = 0; round < 10; round++) {
    const {creator, opponent, game} = await setUpLiveGame(server, {score: [11, 8]});
    const [reply] = await Promise.all([opponent.enterEnd(game, 'A', 2), deleteUser(creator)]);
    expect(reply.reason).toBeOneOf([undefined, 'game_not_live']);
  }
});

test('the export holds past games', async () => {
  const {creator, game} = await setUpLiveGame(server, {score: [13, 8]});
  expect(await listGamesForExport(server.database, creator.id)).toEqual([game]);
});
