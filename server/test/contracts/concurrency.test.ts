import {eq} from 'drizzle-orm';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {groups} from '../../src/modules/groups/tables.ts';
import {users} from '../../src/modules/users/tables.ts';
import {signInUser} from '../support/factories.ts';
import {connectSocket} from '../support/testSocket.ts';
import {operations} from './operations.ts';
import {createRouteRequest} from './routeSamples.ts';
import {waitForBlockedQueries} from '../support/locks.ts';
import {sendRequest} from './sampleRequest.ts';
import {useScenario} from './useScenario.ts';

const {server, scenario} = await useScenario();
const {player, club, reservation} = scenario;
const pool = server.database.$client;

/** Runs `action` after the next query that matches `pattern` has finished, before its caller gets the result. */
function runAfterQuery(pattern: RegExp, action: () => PromiseLike<unknown>) {
  const runQuery = pool.query.bind(pool);
  const spy = vi.spyOn(pool, 'query').mockImplementation(async (query, values) => {
    const result = await runQuery(query, values);
    if (pattern.test(query.text ?? query)) {
      spy.mockRestore();
      await action();
    }
    return result;
  });
  onTestFinished(() => spy.mockRestore());
}

test("a board's cancellation and the player's account deletion both succeed", async () => {
  // The cancellation stops here with the reservation locked; the deletion then locks the player.
  const client = await pool.connect();
  onTestFinished(() => client.release());
  await client.query('BEGIN; LOCK TABLE notices IN SHARE MODE');
  const cancellation = club.boardMember.api
    .post(`/clubs/${club.id}/reservations/${reservation.id}/cancel`)
    .send({reason: 'Flooded'})
    .then(({status}) => status);
  await waitForBlockedQueries(server, 1);
  const deletion = player.api.delete('/me').then(({status}) => status);
  await waitForBlockedQueries(server, 2);

  await client.query('COMMIT');

  expect(await Promise.all([cancellation, deletion])).toEqual([204, 204]);
});

describe('a sign-out during the handshake keeps the socket from opening', () => {
  test('after the session was read', async () => {
    const phone = await signInUser(server, player);
    runAfterQuery(/^select .* from "sessions"/, () => phone.api.post('/auth/sign-out'));

    await expect(connectSocket(server, phone)).rejects.toThrow('401');
  });

  test('after its last use was written', async () => {
    const phone = await signInUser(server, player);
    const time = server.clock.now();
    onTestFinished(() => server.clock.set(time));
    server.clock.advance({hours: 2});
    runAfterQuery(/^update "sessions"/, () => phone.api.post('/auth/sign-out'));

    await expect(connectSocket(server, phone)).rejects.toThrow('401');
  });
});

test.each(operations.filter(({access}) => access === 'player' || access === 'owner'))(
  '$id gives no server error when the account is deleted after authentication',
  async operation => {
    // The session stays cached, as on an instance that has not received the revocation yet.
    await player.api.get('/me').expect(200);
    await server.database.delete(groups).where(eq(groups.ownerId, player.id));
    await server.database.delete(users).where(eq(users.id, player.id));

    const {status, text} = await sendRequest(server, createRouteRequest(scenario, operation));

    expect(status, text).toBeLessThan(500);
  },
);
