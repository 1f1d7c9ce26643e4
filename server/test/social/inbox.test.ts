import {beforeEach, expect, test} from 'vitest';
import type {Buzz, InboxPage, Reply} from '../../src/modules/buzzes/schemas.ts';
import {createPlayer, type TestPlayer} from '../support/factories.ts';
import {createFriend, createNotice, listInbox, sendBuzz} from '../support/social.ts';
import {connectSocket} from '../support/testSocket.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
let sanne: TestPlayer;
let joris: TestPlayer;

beforeEach(async () => {
  server.clock.set('2027-05-12T10:00:00Z');
  sanne = await createPlayer(server);
  joris = await createFriend(server, sanne);
});

const putReply = (player: TestPlayer, buzz: Buzz, reply: Reply) =>
  player.api.put(`/buzzes/${buzz.id}/reply`).send({reply});
const getUnreadCount = async (player: TestPlayer) =>
  (await player.api.get('/inbox/unread-count')).body.count;

async function sendBuzzWithReplies() {
  const luc = await createFriend(server, sanne, {displayName: 'Luc Lambert'});
  const maud = await createFriend(server, sanne, {displayName: 'Maud Dekker'});
  const buzz = await sendBuzz(sanne, [joris, luc, maud]);
  await putReply(joris, buzz, 'join');
  await putReply(luc, buzz, 'cant');
  return {maud};
}

test("a sent Buzz shows who joins, who can't and who has not answered", async () => {
  await sendBuzzWithReplies();
  expect(await listInbox(sanne)).toMatchObject([
    {isOwn: true, recipients: [{reply: 'join'}, {reply: 'cant'}, {reply: null}]},
  ]);
});

test('a recipient sees only the players who join', async () => {
  const {maud} = await sendBuzzWithReplies();
  expect(await listInbox(maud)).toMatchObject([{recipients: [{id: joris.id}]}]);
});

test('a reply can be changed', async () => {
  const buzz = await sendBuzz(sanne, [joris]);
  await putReply(joris, buzz, 'join');
  await putReply(joris, buzz, 'cant');
  expect(await listInbox(joris)).toMatchObject([{ownReply: 'cant'}]);
});

test("a reply reaches the sender's socket", async () => {
  const socket = await connectSocket(server, sanne);
  const buzz = await sendBuzz(sanne, [joris]);
  await socket.waitForMessage({type: 'inbox_changed'});
  await putReply(joris, buzz, 'join');
  await socket.waitForMessage({type: 'inbox_changed'});
});

test('the sender cannot reply', async () => {
  await putReply(sanne, await sendBuzz(sanne, [joris]), 'join').expect(403);
});

test('another player can neither read nor answer a Buzz', async () => {
  const buzz = await sendBuzz(sanne, [joris]);
  const otherPlayer = await createFriend(server, sanne);
  await otherPlayer.api.get(`/buzzes/${buzz.id}`).expect(404);
  await putReply(otherPlayer, buzz, 'join').expect(404);
});

test.each([
  ['30 minutes after its time', '2027-05-12T15:00:00Z', '2027-05-12T15:30:00.000Z'],
  ['12 hours after sending without a time', undefined, '2027-05-12T22:00:00.000Z'],
])('a Buzz is past %s', async (_description, proposedAt, expiresAt) => {
  expect((await sendBuzz(sanne, [joris], {proposedAt})).expiresAt).toBe(expiresAt);
});

test('a past Buzz refuses a reply', async () => {
  const buzz = await sendBuzz(sanne, [joris]);
  server.clock.set(buzz.expiresAt);
  expect((await putReply(joris, buzz, 'join')).body.code).toBe('buzz_expired');
});

test("a notice has the club's wall-clock time and the reason", async () => {
  await createNotice(server, sanne);
  expect(await listInbox(sanne)).toMatchObject([
    {
      type: 'reservation_cancelled',
      localStart: '2027-05-12T19:00',
      reason: 'Club championship',
      courtLabel: '1',
    },
  ]);
});

test('sent Buzzes, notices and received Buzzes are one list, newest first', async () => {
  await sendBuzz(joris, [sanne]);
  server.clock.advance({minutes: 1});
  await createNotice(server, sanne);
  server.clock.advance({minutes: 1});
  await sendBuzz(sanne, [joris]);
  expect(await listInbox(sanne)).toMatchObject([
    {isOwn: true},
    {type: 'reservation_cancelled'},
    {isOwn: false},
  ]);
});

test('pages hold each item once, also when the items have the same time', async () => {
  await createNotice(server, sanne);
  await Promise.all([1, 2, 3].flatMap(() => [sendBuzz(sanne, [joris]), sendBuzz(joris, [sanne])]));
  const items: InboxPage['items'] = [];
  let cursor: string | undefined;
  do {
    const page: InboxPage = (await sanne.api.get('/inbox').query({limit: 2, cursor})).body;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(items).toHaveLength(7);
  expect(items).toEqual(await listInbox(sanne));
});

test('the unread count covers received Buzzes and notices', async () => {
  await sendBuzz(joris, [sanne]);
  await sendBuzz(sanne, [joris]);
  await createNotice(server, sanne);
  expect(await getUnreadCount(sanne)).toBe(2);
});

test('marking the inbox read leaves later items unread', async () => {
  await createNotice(server, sanne);
  const {createdAt} = await sendBuzz(joris, [sanne]);
  server.clock.advance({seconds: 1});
  await sendBuzz(joris, [sanne]);
  await sanne.api.post('/inbox/read').send({until: createdAt}).expect(204);
  expect(await getUnreadCount(sanne)).toBe(1);
});

test('opening a Buzz marks only that Buzz read', async () => {
  const buzz = await sendBuzz(joris, [sanne]);
  await sendBuzz(joris, [sanne]);
  await sanne.api.post(`/buzzes/${buzz.id}/read`).expect(204);
  expect(await getUnreadCount(sanne)).toBe(1);
});

test('a time that PostgreSQL cannot store is refused', async () => {
  await sanne.api.post('/inbox/read').send({until: '0000-01-01T00:00:00Z'}).expect(400);
});
