import {beforeEach, expect, test} from 'vitest';
import {createLocation, createPlayer, type TestPlayer} from '../support/factories.ts';
import {
  createFriend,
  createFriends,
  createGroup,
  listInbox,
  postBuzz,
  sendBuzz,
} from '../support/social.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
let sanne: TestPlayer;
let joris: TestPlayer;

beforeEach(async () => {
  server.clock.set('2027-05-12T10:00:00Z');
  sanne = await createPlayer(server);
  joris = await createFriend(server, sanne);
});

function postBuzzes(count: number) {
  return Promise.all(Array.from({length: count}, () => postBuzz(sanne, [joris])));
}

test('a friend receives the location, time and message', async () => {
  const location = await createLocation(server);
  const proposedAt = '2027-05-12T15:30:00.000Z';
  await sendBuzz(sanne, [joris], {locationId: location.id, proposedAt, message: 'Doublette?'});
  expect(await listInbox(joris)).toMatchObject([
    {
      sender: {displayName: 'Sanne Evers'},
      location: {name: 'Sarphatipark'},
      proposedAt,
      message: 'Doublette?',
      isUnread: true,
    },
  ]);
});

test('recipients exclude duplicates and the sender', async () => {
  const group = await createGroup(sanne, [joris]);
  const buzz = await sendBuzz(sanne, [joris, joris, sanne], {groupId: group.id});
  expect(buzz.recipients).toMatchObject([{id: joris.id}]);
});

test('a group member reaches members who are not their friends', async () => {
  const maud = await createFriend(server, sanne);
  const group = await createGroup(sanne, [joris, maud]);
  await sendBuzz(joris, [], {groupId: group.id});
  expect(await listInbox(maud)).toMatchObject([{group: {name: 'Colleagues'}}]);
});

test("a recipient outside the group does not see the group's name", async () => {
  const maud = await createFriend(server, sanne);
  await sendBuzz(sanne, [maud], {groupId: (await createGroup(sanne, [joris])).id});
  expect(await listInbox(maud)).toMatchObject([{group: null}]);
});

test('a group member who blocked the sender receives nothing', async () => {
  const group = await createGroup(sanne, [joris, await createFriend(server, sanne)]);
  await joris.api.put(`/blocks/${sanne.id}`);
  await sendBuzz(sanne, [joris], {groupId: group.id});
  expect(await listInbox(joris)).toEqual([]);
});

test('a player who is no friend or group member is refused', async () => {
  expect((await postBuzz(sanne, [joris, await createPlayer(server)])).body.code).toBe(
    'recipient_not_allowed',
  );
});

test("another player's group is a 404", async () => {
  await postBuzz(sanne, [], {groupId: (await createGroup(joris, [])).id}).expect(404);
});

test('a Buzz without recipients is refused', async () => {
  expect((await postBuzz(sanne, [sanne])).body.code).toBe('no_recipients');
});

test('50 recipients with the longest message are accepted', async () => {
  const buzz = await sendBuzz(sanne, await createFriends(server, sanne, 50), {
    message: '🎯'.repeat(140),
  });
  expect(buzz.recipients).toHaveLength(50);
  expect(server.logLines.join()).not.toContain('Push failed');
});

test("51 recipients are refused, a group's members included", async () => {
  const group = await createGroup(sanne, [joris]);
  const response = await postBuzz(sanne, await createFriends(server, sanne, 50), {
    groupId: group.id,
  });
  expect(response.body.code).toBe('too_many_recipients');
});

test('a message of 141 characters is refused', async () => {
  await postBuzz(sanne, [joris], {message: '🎯'.repeat(141)}).expect(400);
});

test('of 25 concurrent Buzzes, 20 are sent', async () => {
  const statuses = (await postBuzzes(25)).map(response => response.status).sort();
  expect(statuses).toEqual([...Array(20).fill(201), ...Array(5).fill(429)]);
});

test('the daily limit says when it ends', async () => {
  await postBuzzes(20);
  expect((await postBuzz(sanne, [joris])).body).toMatchObject({
    code: 'buzz_limit_reached',
    retryAt: '2027-05-12T22:00:00.000Z',
  });
});

test.each([
  ['2027-05-12T21:59:59Z', 429],
  ['2027-05-12T22:00:00Z', 201],
])('the daily limit follows the Amsterdam calendar: %s gives %i', async (time, status) => {
  await postBuzzes(20);
  server.clock.set(time);
  await postBuzz(sanne, [joris]).expect(status);
});

test("the allowance counts down today's Buzzes", async () => {
  await postBuzzes(3);
  expect((await sanne.api.get('/buzzes/allowance')).body).toEqual({remainingCount: 17});
});

test.each([
  ['2027-05-12T09:00:00Z', 'buzz_time_past'],
  ['2027-07-12T10:00:00Z', 'buzz_time_too_distant'],
])('the time %s is refused as %s', async (proposedAt, code) => {
  expect((await postBuzz(sanne, [joris], {proposedAt})).body.code).toBe(code);
});

test('a hidden location is refused', async () => {
  const {id: locationId} = await createLocation(server, {status: 'hidden'});
  expect((await postBuzz(sanne, [joris], {locationId})).body.code).toBe('location_hidden');
});
