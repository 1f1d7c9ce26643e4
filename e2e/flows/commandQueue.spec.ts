import fc from 'fast-check';
import {createLiveGame} from '../../server/test/support/gameFactories.ts';
import {createLocation, createPlayer, expect, test} from '../support/fixtures.ts';
import {type EndLog, QueueClient} from '../support/queueClient.ts';

const SEED = 20270110;
const RUN_COUNT = 40;
const CLIENT_COUNT = 3;

const ACTIONS = {
  enter: (client, {team, points}) => client.enterEnd({team, points}),
  undo: client => client.undoLastEnd(),
  connect: client => client.connect(),
  disconnect: client => client.disconnect(),
  restart: client => client.restart(),
  loseCommands: client => void (client.lostDirection = 'outgoing'),
  loseAcknowledgements: client => void (client.lostDirection = 'incoming'),
  addConflictingEnds: client => client.resolveConflict(true),
  discardConflictingEnds: client => client.resolveConflict(false),
} satisfies Record<
  string,
  (client: QueueClient, end: {team: 'A' | 'B'; points: number}) => unknown
>;

const stepArbitrary = fc.record({
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  action: fc.oneof(
    fc.constant('enter'),
    fc.constantFrom('enter', 'undo', 'connect'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  // Few distinct values, so that two clients often enter equal ends.
  team: fc.constantFrom('A', 'B'),
  points: fc.constantFrom(1, 3),
});

async function waitUntilIdle(clients: QueueClient[]) {
  const countSentCommands = () => clients.reduce((sum, client) => sum + client.sentCount, 0);
  let sentCount: number;
  do {
    sentCount = countSentCommands();
    await Promise.all(clients.map(client => client.waitForReplies()));
  } while (sentCount !== countSentCommands());
}

async function drainQueues(clients: QueueClient[]) {
  for (const client of clients) {
    await client.connect();
    await waitUntilIdle(clients);
    await client.resolveConflict(false);
    await waitUntilIdle(clients);
  }
}

test('clients with lost messages and restarts converge, and no end is lost or doubled', async ({
  server,
}) => {
  test.slow();
  const [court] = (await createLocation(server)).courts;
  const totals = {entered: 0, undone: 0, undoRefused: 0, withdrawn: 0};

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {minLength: 15, maxLength: 45, size: 'max'}),
    async steps => {
      const players = await Promise.all([1, 2, 3, 4].map(() => createPlayer(server)));
      const {id} = await createLiveGame(server, {
        court,
        teamA: players.slice(0, 2),
        teamB: players.slice(2),
      });
      const log: EndLog = {
        entered: new Set(),
        undone: new Set(),
        undoRefused: new Set(),
        withdrawn: new Set(),
      };
      const clients = players
        .slice(0, CLIENT_COUNT)
        .map(player => new QueueClient(server, player, id, log));
      try {
        for (const client of clients) {
          await client.restart();
          await client.connect();
        }
        for (const step of steps) {
          await ACTIONS[step.action](clients[step.clientIndex], step);
          await waitUntilIdle(clients);
        }
        await drainQueues(clients);

        const game = await clients[0].loadGame();
        for (const {store} of clients) {
          expect(store.state.queue.commands).toEqual([]);
          // A restart forgets a game that has finished.
          const isForgotten = game.status === 'finished' && !store.state.game;
          expect(store.state.game).toEqual(isForgotten ? undefined : game);
        }
        const storedIds: string[] = game.ends.map(end => end.clientId);
        const lostIds = [...log.entered].filter(
          clientId =>
            !storedIds.includes(clientId) &&
            !log.undone.has(clientId) &&
            !log.withdrawn.has(clientId),
        );
        const doubledIds = storedIds.filter(
          (clientId, index) => log.withdrawn.has(clientId) || storedIds.indexOf(clientId) !== index,
        );
        const restoredIds = storedIds.filter(
          clientId => log.undone.has(clientId) && !log.undoRefused.has(clientId),
        );
        expect({lostIds, doubledIds, restoredIds}).toEqual({
          lostIds: [],
          doubledIds: [],
          restoredIds: [],
        });
        Object.keys(totals).forEach(name => (totals[name] += log[name].size));
      } finally {
        clients.forEach(client => client.stop());
      }
    },
  );

  await fc.assert(property, {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
    includeErrorInReport: true,
  });

  expect(Math.min(...Object.values(totals)), 'Every outcome must occur').toBeGreaterThan(0);
});
