import {beforeEach, expect, test} from 'vitest';
import {FakePushGateway} from '../../dev/fakePushGateway.ts';
import {createPlayer, type TestPlayer} from '../support/factories.ts';
import {createFriend, listInbox, postBuzz, sendBuzz} from '../support/social.ts';
import {useTestServer} from '../support/useTestServer.ts';

const pushGateway = new FakePushGateway();
const server = await useTestServer({pushGateway});
let sanne: TestPlayer;
let joris: TestPlayer;

beforeEach(async () => {
  pushGateway.isAvailable = true;
  pushGateway.deliveries.length = 0;
  sanne = await createPlayer(server);
  joris = await createFriend(server, sanne);
});

test('the gateway receives the recipients and the text of the notification', async () => {
  const buzz = await sendBuzz(sanne, [joris], {message: 'Doublette?'});
  expect(pushGateway.deliveries).toEqual([
    {
      userIds: [joris.id],
      payload: {
        buzzId: buzz.id,
        senderName: 'Sanne Evers',
        message: 'Doublette?',
        location: null,
        proposedAt: null,
      },
    },
  ]);
});

test('the Buzz is in the inbox once when push fails', async () => {
  pushGateway.isAvailable = false;
  await sendBuzz(sanne, [joris]);
  expect(await listInbox(joris)).toHaveLength(1);
});

test('a player who switched push off gets the Buzz in the inbox only', async () => {
  await joris.api.patch('/me').send({pushEnabled: false});
  await sendBuzz(sanne, [joris]);
  expect(pushGateway.deliveries.flatMap(({userIds}) => userIds)).toEqual([]);
  expect(await listInbox(joris)).toHaveLength(1);
});

test('a repeated Idempotency-Key stores and pushes once', async () => {
  await Promise.all(
    [1, 2].map(() => postBuzz(sanne, [joris]).set('Idempotency-Key', 'key').expect(201)),
  );
  expect(pushGateway.deliveries).toHaveLength(1);
  expect(await listInbox(joris)).toHaveLength(1);
});

test('a device token is registered with the gateway', async () => {
  await joris.api.put('/me/push-token').send({token: 'device-token'}).expect(204);
  expect(pushGateway.tokens).toMatchObject([{value: 'device-token'}]);
});
