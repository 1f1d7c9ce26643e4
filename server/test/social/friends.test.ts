import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import type {Player} from '../../src/modules/friends/schemas.ts';
import {createFriendship, createPlayer, type TestPlayer} from '../support/factories.ts';
import {connectSocket} from '../support/testSocket.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
let sanne: TestPlayer;
let joris: TestPlayer;

beforeEach(async () => {
  sanne = await createPlayer(server);
  joris = await createPlayer(server, {displayName: 'Joris Bakker'});
});

const addFriend = (player: TestPlayer, other: {id: string}) =>
  player.api.put(`/friends/${other.id}`);
const removeFriend = (player: TestPlayer, other: TestPlayer) =>
  player.api.delete(`/friends/${other.id}`).expect(204);
const blockPlayer = (player: TestPlayer, other: TestPlayer) =>
  player.api.put(`/blocks/${other.id}`).expect(204);

/** The relations in Sanne's list and in Joris's. */
function listRelations() {
  return Promise.all(
    [sanne, joris].map(async player =>
      (await player.api.get('/friends')).body.items.map((item: Player) => item.relation),
    ),
  );
}

test('both players see a request', async () => {
  await addFriend(sanne, joris);
  expect(await listRelations()).toEqual([['request_sent'], ['request_received']]);
});

test('repeating a request does not accept it', async () => {
  await addFriend(sanne, joris);
  await addFriend(sanne, joris).expect(200);
  expect(await listRelations()).toEqual([['request_sent'], ['request_received']]);
});

test('accepting a request makes a friendship', async () => {
  await addFriend(sanne, joris);
  await addFriend(joris, sanne);
  expect(await listRelations()).toEqual([['friend'], ['friend']]);
});

test('concurrent crossed requests become one friendship', async () => {
  await Promise.all([addFriend(sanne, joris).expect(200), addFriend(joris, sanne).expect(200)]);
  expect(await listRelations()).toEqual([['friend'], ['friend']]);
});

test('the requester is not told of a declined request', async () => {
  await addFriend(sanne, joris);
  await removeFriend(joris, sanne);
  expect(await listRelations()).toEqual([['request_sent'], []]);
});

test('a player who declined can still accept', async () => {
  await addFriend(sanne, joris);
  await removeFriend(joris, sanne);
  await addFriend(joris, sanne);
  expect(await listRelations()).toEqual([['friend'], ['friend']]);
});

test('a request can be withdrawn', async () => {
  await addFriend(sanne, joris);
  await removeFriend(sanne, joris);
  expect(await listRelations()).toEqual([[], []]);
});

test('removing a friend ends the friendship for both', async () => {
  await createFriendship(server, sanne, joris);
  await removeFriend(joris, sanne);
  expect(await listRelations()).toEqual([[], []]);
});

test('blocking ends the friendship', async () => {
  await createFriendship(server, sanne, joris);
  await blockPlayer(sanne, joris);
  expect(await listRelations()).toEqual([[], []]);
});

test('a blocked player is listed', async () => {
  await blockPlayer(sanne, joris);
  expect((await sanne.api.get('/blocks')).body.items).toMatchObject([
    {id: joris.id, relation: 'blocked'},
  ]);
});

test('to a blocked player, the blocker does not exist', async () => {
  await blockPlayer(sanne, joris);
  await addFriend(joris, sanne).expect(404);
  await joris.api.get(`/players/${sanne.id}`).expect(404);
});

test('a blocker must unblock before sending a request', async () => {
  await blockPlayer(sanne, joris);
  expect((await addFriend(sanne, joris)).body.code).toBe('player_blocked');
});

test('an unblocked player can send a request again', async () => {
  await blockPlayer(sanne, joris);
  await sanne.api.delete(`/blocks/${joris.id}`).expect(204);
  await addFriend(joris, sanne).expect(200);
});

test('a request to oneself is refused', async () => {
  expect((await addFriend(sanne, sanne)).body.code).toBe('own_account');
});

test('a request to an unknown player is a 404', async () => {
  await addFriend(sanne, {id: randomUUID()}).expect(404);
});

test('request 501 is refused', async () => {
  await server.database.execute(sql`
    WITH addressees AS (
      INSERT INTO users (email, created_at) SELECT n || '@example.com', now() FROM generate_series(1, 500) n RETURNING id)
    INSERT INTO friendships (requester_id, addressee_id, status, created_at)
    SELECT ${sanne.id}, id, 'pending', now() FROM addressees`);
  expect((await addFriend(sanne, joris)).body.code).toBe('friend_limit_reached');
});

test("a request reaches the addressee's socket", async () => {
  const socket = await connectSocket(server, joris);
  await addFriend(sanne, joris);
  await socket.waitForMessage({type: 'contacts_changed'});
});

test("the invitation link opens the player's page in the app", async () => {
  const {invitationUrl} = (await sanne.api.get('/friends')).body;
  expect(await (await fetch(invitationUrl)).text()).toContain(`carreau://players/${sanne.id}`);
});
