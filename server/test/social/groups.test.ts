import {beforeEach, expect, test} from 'vitest';
import type {Group} from '../../src/modules/groups/schemas.ts';
import {groups} from '../../src/modules/groups/tables.ts';
import {createPlayer, type TestPlayer} from '../support/factories.ts';
import {createFriend, createFriends, createGroup} from '../support/social.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
let owner: TestPlayer;
let member: TestPlayer;
let group: Group;

beforeEach(async () => {
  owner = await createPlayer(server);
  member = await createFriend(server, owner);
  group = await createGroup(owner, [member]);
});

const listGroups = async (player: TestPlayer): Promise<Group[]> =>
  (await player.api.get('/groups')).body.items;
const addMembers = (player: TestPlayer, members: TestPlayer[]) =>
  player.api.post(`/groups/${group.id}/members`).send({memberIds: members.map(({id}) => id)});
const removeMember = (player: TestPlayer, {id}: TestPlayer) =>
  player.api.delete(`/groups/${group.id}/members/${id}`);

test('a member sees the group with its owner and members', async () => {
  expect(await listGroups(member)).toEqual([
    {
      id: group.id,
      name: 'Colleagues',
      ownerId: owner.id,
      members: [
        {id: member.id, displayName: 'Joris Bakker'},
        {id: owner.id, displayName: 'Sanne Evers'},
      ],
    },
  ]);
});

test('the owner renames the group', async () => {
  await owner.api.patch(`/groups/${group.id}`).send({name: 'Thursday team'}).expect(204);
  expect(await listGroups(member)).toMatchObject([{name: 'Thursday team'}]);
});

test('the owner adds a friend once, whatever the duplicates', async () => {
  const friend = await createFriend(server, owner);
  await addMembers(owner, [friend, friend, member, owner]).expect(204);
  expect((await listGroups(friend))[0].members).toHaveLength(3);
});

test('the owner cannot add a player who is not their friend', async () => {
  expect((await addMembers(owner, [await createFriend(server, member)])).body.code).toBe(
    'not_a_friend',
  );
});

test('a refused member leaves no new group behind', async () => {
  await owner.api
    .post('/groups')
    .send({name: 'Team', memberIds: [(await createPlayer(server)).id]})
    .expect(422);
  expect(await listGroups(owner)).toHaveLength(1);
});

test('concurrent additions cannot exceed 50 members', async () => {
  const friends = await createFriends(server, owner, 49);
  await addMembers(owner, friends.slice(2)).expect(204);
  const responses = await Promise.all(
    friends.slice(0, 2).map(friend => addMembers(owner, [friend])),
  );
  expect(responses.map(response => response.body.code).sort()).toEqual(['group_full', undefined]);
});

test('group 31 is refused', async () => {
  await Promise.all(Array.from({length: 29}, () => createGroup(owner, [])));
  expect((await owner.api.post('/groups').send({name: 'Team', memberIds: []})).body.code).toBe(
    'group_limit_reached',
  );
});

test('the owner removes a member', async () => {
  await removeMember(owner, member).expect(204);
  expect(await listGroups(member)).toEqual([]);
});

test('a member leaves', async () => {
  await removeMember(member, member).expect(204);
  expect(await listGroups(member)).toEqual([]);
});

test('when the owner leaves, the member who joined first takes over', async () => {
  server.clock.advance({days: 1});
  await addMembers(owner, [await createFriend(server, owner, {displayName: 'Anouk Visser'})]);
  await removeMember(owner, owner).expect(204);
  expect(await listGroups(member)).toMatchObject([{ownerId: member.id}]);
});

test('a group ends with its last member', async () => {
  await Promise.all([
    removeMember(owner, owner).expect(204),
    removeMember(member, member).expect(204),
  ]);
  expect(await server.database.$count(groups)).toBe(0);
});

test('the owner deletes the group', async () => {
  await owner.api.delete(`/groups/${group.id}`).expect(204);
  expect(await listGroups(member)).toEqual([]);
});

test.each([
  ['a member', 403, () => member],
  ['another player', 404, () => createPlayer(server)],
])('%s gets a %i for every change', async (_role, status, getPlayer) => {
  const player = await getPlayer();
  await player.api.patch(`/groups/${group.id}`).send({name: 'Mine'}).expect(status);
  await addMembers(player, []).expect(status);
  await removeMember(player, owner).expect(status);
  await player.api.delete(`/groups/${group.id}`).expect(status);
});
