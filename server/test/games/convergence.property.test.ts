import {sql} from 'drizzle-orm';
import fc from 'fast-check';
import {afterAll, expect, test} from 'vitest';
import {type Game, type Team, WINNING_SCORE} from '../../src/modules/games/schemas.ts';
import {createLocation, createPlayer} from '../support/factories.ts';
import {createLiveGame} from '../support/gameFactories.ts';
import {SimulatedPhone} from '../support/simulatedPhone.ts';
import {startTestServer} from '../support/testServer.ts';
import {useTestServer} from '../support/useTestServer.ts';

const SEED = 20_270_110;
const RUN_COUNT = 30;
const PLAYER_COUNT = 4;
const TIMEOUT_MS = 300_000;

const server = await useTestServer();
const otherServer = await startTestServer({databaseUrl: server.context.config.databaseUrl});
afterAll(() => otherServer.stop());

const endArbitrary = fc.record({
  team: fc.constantFrom<Team>('A', 'B'),
  points: fc.integer({min: 1, max: 6}),
});

const actionArbitrary = fc.record({
  input: fc.oneof(
    {arbitrary: endArbitrary, weight: 3},
    fc.constant('undo' as const),
    fc.constant('none' as const),
  ),
  network: fc.oneof(
    {arbitrary: fc.constant('flush' as const), weight: 3},
    fc.constantFrom('offline' as const, 'resend' as const),
    fc.constantFrom('beforeSend' as const, 'afterSend' as const, 'afterCommit' as const),
  ),
  resendIndex: fc.nat(20),
});

const scenarioArbitrary = fc.record({
  playerIndexes: fc.shuffledSubarray([0, 1, 2, 3], {minLength: PLAYER_COUNT}),
  teamSize: fc.constantFrom(1, 2),
  // One action for each phone; the actions of a step run concurrently.
  steps: fc.array(fc.array(actionArbitrary, {minLength: PLAYER_COUNT, maxLength: PLAYER_COUNT}), {
    maxLength: 12,
    size: 'max',
  }),
  finishingTeam: fc.constantFrom<Team>('A', 'B'),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function performAction(phone: SimulatedPhone, {input, network, resendIndex}: Action) {
  if (input === 'undo') {
    phone.queueUndo();
  } else if (input !== 'none') {
    phone.queueEnd(input.team, input.points);
  }
  switch (network) {
    case 'flush':
      return phone.flushQueue();
    case 'offline':
      return phone.disconnect();
    case 'resend':
      return phone.resendCommand(resendIndex);
    default:
      return phone.sendAndDisconnect(network);
  }
}

function sumPoints({ends}: Game, team: Team): number {
  return ends.reduce((sum, end) => sum + (end.team === team ? end.points : 0), 0);
}

async function playToFinish(phone: SimulatedPhone, team: Team) {
  while (phone.game.status === 'live') {
    phone.queueEnd(team, Math.min(6, WINNING_SCORE - sumPoints(phone.game, team)));
    await phone.flushQueue();
  }
}

function expectConsistentScore(game: Game) {
  expect([game.scoreA, game.scoreB]).toEqual([sumPoints(game, 'A'), sumPoints(game, 'B')]);
  expect(Math.max(game.scoreA, game.scoreB)).toBeLessThanOrEqual(WINNING_SCORE);
  expect(game.ends.map(end => end.index)).toEqual(game.ends.map((_end, index) => index + 1));
}

function expectAcknowledgedEndsOnce(game: Game, phones: SimulatedPhone[]) {
  const commands = phones.flatMap(phone => phone.acknowledgedCommands);
  const undoneIds = commands.flatMap(command => command.endClientId ?? []);
  const enteredIds = new Set([
    ...commands.filter(({type}) => type === 'end_entered').map(({clientId}) => clientId),
    // Only the undo of a stored end is refused, so the refusal replaces a lost acknowledgement.
    ...phones.flatMap(phone => phone.refusedCommands).flatMap(({endClientId}) => endClientId ?? []),
  ]);
  const expectedIds = [...enteredIds].filter(id => !undoneIds.includes(id));
  expect(game.ends.map(end => end.clientId).sort()).toEqual(expectedIds.sort());
}

async function expectRatingsToSumToZero(game: Game) {
  const changes = game.players.map(player => Number(player.ratingAfter) - player.ratingBefore);
  expect(changes.reduce((sum, change) => sum + change)).toBe(0);
  const {rows} = await server.database.execute(
    sql`SELECT sum(rating - 1000)::int AS total FROM users`,
  );
  expect(rows).toEqual([{total: 0}]);
}

async function expectLeaderboardToEqualRecount() {
  const stored = await server.database.execute(sql`
    SELECT user_id, points, wins, games, score_total, end_count, reached_at FROM leaderboard_entries ORDER BY user_id`);
  const recount = await server.database.execute(sql`
    SELECT user_id,
      (count(*) + 3 * count(*) FILTER (WHERE score = 13))::int AS points,
      (count(*) FILTER (WHERE score = 13))::int AS wins,
      count(*)::int AS games,
      sum(score)::int AS score_total,
      sum((SELECT count(*) FROM ends WHERE ends.game_id = games.id))::int AS end_count,
      max(ended_at) AS reached_at
    FROM game_players JOIN games ON games.id = game_id,
      LATERAL (SELECT CASE team WHEN 'A' THEN score_a ELSE score_b END AS score) AS own
    WHERE status = 'finished' GROUP BY user_id ORDER BY user_id`);
  expect(stored.rows).toEqual(recount.rows);
}

test(
  'clients converge through entries, undos, resends, lost acknowledgements and disconnects',
  async () => {
    const [court] = (await createLocation(server)).courts;
    const allPlayers = await Promise.all(
      Array.from({length: PLAYER_COUNT}, () => createPlayer(server)),
    );
    const refusalReasons = new Set<unknown>();

    const property = fc.asyncProperty(
      scenarioArbitrary,
      async ({playerIndexes, teamSize, steps, finishingTeam}) => {
        const players = playerIndexes.slice(0, teamSize * 2).map(index => allPlayers[index]);
        const liveGame = await createLiveGame(server, {
          court,
          teamA: players.slice(0, teamSize),
          teamB: players.slice(teamSize),
        });
        const phones = players.map(
          (player, index) =>
            new SimulatedPhone(
              index % 2 === 0 ? [server, otherServer] : [otherServer, server],
              player,
              liveGame,
            ),
        );

        for (const actions of steps) {
          await Promise.all(phones.map((phone, index) => performAction(phone, actions[index])));
        }
        await Promise.all(phones.map(phone => phone.flushQueue()));
        await playToFinish(phones[0], finishingTeam);

        const game: Game = (await players[0].api.get(`/games/${liveGame.id}`)).body;
        await expect
          .poll(() => phones.map(phone => phone.game), {timeout: 20_000})
          .toEqual(phones.map(() => game));
        phones.forEach(phone => phone.disconnect());
        phones.flatMap(phone => phone.receivedGames).forEach(expectConsistentScore);
        phones.flatMap(phone => phone.refusalReasons).forEach(reason => refusalReasons.add(reason));
        expectAcknowledgedEndsOnce(game, phones);
        await expectRatingsToSumToZero(game);
        await expectLeaderboardToEqualRecount();
      },
    );

    // Concurrent steps interleave differently on each run, so shrinking would not reproduce a failure.
    await fc.assert(property, {seed: SEED, numRuns: RUN_COUNT, endOnFailure: true});
    expect(refusalReasons).not.toContain('internal_error');
    expect([...refusalReasons]).toEqual(
      expect.arrayContaining(['already_entered', 'index_mismatch', 'score_limit_exceeded']),
    );
  },
  TIMEOUT_MS,
);
