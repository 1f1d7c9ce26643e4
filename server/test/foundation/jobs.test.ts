import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createCleanupJob} from '../../src/jobs/cleanupJob.ts';
import {sessions} from '../../src/modules/auth/tables.ts';
import {createPlayer} from '../support/factories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
const cleanupJob = createCleanupJob([]);

test('a job from a committed transaction runs', async () => {
  await createPlayer(server);
  server.clock.advance({years: 1});
  await server.database.transaction(transaction =>
    server.context.jobQueue.enqueue(transaction, cleanupJob, {}, 60),
  );
  await server.runJobs();
  await expect.poll(() => server.database.$count(sessions)).toBe(0);
});

test('a job from a rolled-back transaction does not exist', async () => {
  const result = server.database.transaction(async transaction => {
    await server.context.jobQueue.enqueue(transaction, cleanupJob, {isRolledBack: true}, 60);
    throw new Error('Rollback');
  });
  await expect(result).rejects.toThrow('Rollback');
  expect(
    (await server.database.execute(sql`SELECT FROM pgboss.job WHERE data ? 'isRolledBack'`))
      .rowCount,
  ).toBe(0);
});
