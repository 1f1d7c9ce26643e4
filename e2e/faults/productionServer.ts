import {startSmtpCatcher} from '../../server/dev/smtpCatcher.ts';
import {systemClock} from '../../server/src/clock.ts';
import {createDatabase} from '../../server/src/db/database.ts';
import {migrateDatabase} from '../../server/src/db/migrateDatabase.ts';
import {createLogger} from '../../server/src/logger.ts';
import {startServerProcess} from '../../server/test/support/serverProcess.ts';
import {test as baseTest, expect} from '../support/fixtures.ts';
import {createPostgresCluster} from './postgresCluster.ts';

const PERSONAL_DATA_PATTERN = /@example\.com|Bearer|52\.35|Sanne/;

/** Replaces the `server` fixture with the production build in its own process, on its own cluster. */
export const test = baseTest.extend({
  async server({}, provide) {
    const cluster = await createPostgresCluster();
    await migrateDatabase(cluster.url);
    const database = createDatabase(cluster.url, createLogger({write() {}}));
    const smtp = await startSmtpCatcher();
    let log = '';
    const startInstance = (port = '0') =>
      startServerProcess(
        {DATABASE_URL: cluster.url, SMTP_URL: smtp.url, PORT: port},
        {onOutput: text => (log += text)},
      );
    let instance = await startInstance();
    const {url} = instance;

    await provide({
      url,
      database,
      clock: systemClock,
      smtp,
      cluster,
      killInstance: () => instance.stop('SIGKILL'),
      async restartInstance() {
        instance = await startInstance(new URL(url).port);
      },
    });

    const exitCode = await instance.stop();
    await Promise.all([database.$client.end(), smtp.stop()]);
    await cluster.remove();
    expect(exitCode, 'the instance survives, and stops cleanly on SIGTERM').toBe(0);
    expect(log).not.toMatch(PERSONAL_DATA_PATTERN);
  },
});

/** Each starts an outage, and returns the function that ends it. */
export const OUTAGES = {
  async 'a killed instance'(server) {
    await server.killInstance();
    return server.restartInstance;
  },
  async 'a PostgreSQL crash'(server) {
    await server.cluster.crash();
    return server.cluster.start;
  },
};
