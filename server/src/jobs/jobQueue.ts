import {setTimeout as delay} from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type {Context} from '../context.ts';
import type {Database, Executor} from '../db/database.ts';
import type {Logger} from '../logger.ts';

const POLLING_INTERVAL_MS = 1000;
const BATCH_SIZE = 5;
/** Retries back off from 5 seconds and span about four days. */
const QUEUE_OPTIONS = {retryLimit: 16, retryDelay: 5, retryBackoff: true, expireInSeconds: 120};

export interface Job<Data extends object = object> {
  name: string;
  /** A cron expression, for a recurring job. */
  schedule?: string;
  /** Runs at least once. `data` holds ids only, so that a deleted account leaves nothing in the queue. */
  run(context: Context, data: Data): Promise<void>;
}

/** For a pg-boss method that runs one constant statement, which takes longer to plan than to execute. */
function createPreparingConnection(executor: Executor, statementName: string): PgBoss.Db {
  return {
    executeSql: (text, values) => executor.$client.query({name: statementName, text, values}),
  };
}

export class JobQueue {
  private readonly boss: PgBoss;
  private readonly stopController = new AbortController();
  private pollingLoop?: Promise<void>;
  private jobs: Job[] = [];

  constructor(
    database: Database,
    private readonly logger: Logger,
  ) {
    this.boss = new PgBoss({
      db: {executeSql: (text, values) => database.$client.query(text, values)},
    });
    this.boss.on('error', error => logger.warn({error}, 'Job queue failed'));
  }

  async start(context: Context, jobs: Job[]): Promise<void> {
    this.jobs = jobs;
    await this.boss.start();
    for (const {name, schedule} of jobs) {
      await this.boss.createQueue(name, {name, ...QUEUE_OPTIONS});
      if (schedule) {
        await this.boss.schedule(name, schedule);
      }
    }
    this.pollingLoop = this.pollUntilStopped(context);
  }

  /** With a transaction as `executor`, the job exists only if that transaction commits. */
  async enqueue<Data extends object>(
    executor: Executor,
    job: Job<Data>,
    data: Data,
    delaySeconds = 0,
  ): Promise<void> {
    const startAfter = delaySeconds > 0 ? new Date(Date.now() + delaySeconds * 1000) : undefined;
    const db = createPreparingConnection(executor, 'insert_jobs');
    await this.boss.insert([{name: job.name, data, startAfter}], {db});
  }

  /** Runs jobs until none is due. */
  async runDueJobs(context: Context): Promise<void> {
    for (const job of this.jobs) {
      while (!this.stopController.signal.aborted) {
        const batch = await this.boss.fetch<object>(job.name, {batchSize: BATCH_SIZE});
        if (batch.length === 0) {
          break;
        }
        await Promise.all(batch.map(instance => this.runJob(context, job, instance)));
      }
    }
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    await this.pollingLoop;
    await this.boss.stop();
  }

  // pg-boss's own worker fails a whole batch for one job, and leaves the rejection
  // unhandled when PostgreSQL is down while it records a result.
  private async pollUntilStopped(context: Context): Promise<void> {
    const {signal} = this.stopController;
    while (!signal.aborted) {
      try {
        await delay(POLLING_INTERVAL_MS, undefined, {signal});
        await this.runDueJobs(context);
      } catch (error) {
        if (!signal.aborted) {
          this.logger.warn({error}, 'Job polling failed');
        }
      }
    }
  }

  private async runJob(context: Context, job: Job, {id, data}: PgBoss.Job<object>): Promise<void> {
    try {
      await job.run(context, data);
    } catch (error) {
      this.logger.warn({error, job: job.name}, 'Job failed');
      await this.boss.fail(job.name, id);
      return;
    }
    const db = createPreparingConnection(context.database, 'delete_jobs');
    await this.boss.deleteJob(job.name, id, {db});
  }
}
