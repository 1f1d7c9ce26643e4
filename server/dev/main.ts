import {parseArgs} from 'node:util';
import {ConfigError, parseConfig} from '../src/config.ts';
import {migrateDatabase} from '../src/db/migrateDatabase.ts';
import {createLogger} from '../src/logger.ts';
import {users} from '../src/modules/users/tables.ts';
import {runCommand} from '../src/runCommand.ts';
import {startServer, waitForShutdownSignal} from '../src/server.ts';
import {createDatabaseIfMissing, getDatabaseName, replaceDatabaseName} from './databaseAdmin.ts';
import {insertDemoData} from './demo/index.ts';
import {DEMO_OPERATOR_EMAIL, TEST_LOGINS} from './demo/players.ts';
import {DEMO_STICKERS} from './demo/stickers.ts';
import {readDevelopmentEnvironment} from './environment.ts';
import {startMailViewer} from './mailViewer.ts';
import {startSmtpCatcher} from './smtpCatcher.ts';

const MAIL_VIEWER_PORT = 1080;

async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const {host, username} = new URL(databaseUrl);
    const {message, code} = error as NodeJS.ErrnoException;
    throw new ConfigError(
      `Cannot use PostgreSQL at ${host} as "${username}" (${message || code}). Start it, or set DATABASE_URL in server/.env.`,
    );
  }
  await migrateDatabase(databaseUrl);
}

await runCommand(async () => {
  const {values: options} = parseArgs({options: {empty: {type: 'boolean'}}});
  const config = parseConfig(readDevelopmentEnvironment());
  config.operatorEmails.push(DEMO_OPERATOR_EMAIL);
  if (options.empty) {
    config.databaseUrl = replaceDatabaseName(
      config.databaseUrl,
      `${getDatabaseName(config.databaseUrl)}_empty`,
    );
  }
  await prepareDatabase(config.databaseUrl);

  const catcher = await startSmtpCatcher(0, mail =>
    console.log(`Mail to ${mail.to}: ${mail.subject}`),
  );
  const mailViewer = await startMailViewer(catcher.mails, MAIL_VIEWER_PORT);
  const logger = createLogger();
  logger.level = 'warn';
  const server = await startServer({config: {...config, smtpUrl: catcher.url}, logger});
  if (!options.empty && (await server.context.database.$count(users)) === 0) {
    await insertDemoData(server.context);
  }

  const logins = [
    ...(options.empty ? [] : TEST_LOGINS),
    {email: DEMO_OPERATOR_EMAIL, role: 'back office'},
  ];
  console.log(`API          ${server.url}`);
  console.log(`Back office  ${server.url}/backoffice`);
  console.log(
    'Test logins (any other address creates an account; codes appear here and beside the preview):',
  );
  logins.forEach(({email, role}) => console.log(`  ${email.padEnd(26)} ${role}`));
  if (!options.empty) {
    console.log('Sticker codes:');
    for (const {code, description} of Object.values(DEMO_STICKERS)) {
      console.log(`  ${code.padEnd(26)} ${description}`);
    }
  }
  process.send?.({serverUrl: server.url, mailViewerUrl: `http://127.0.0.1:${MAIL_VIEWER_PORT}`});

  await waitForShutdownSignal();
  await server.stop();
  await catcher.stop();
  mailViewer.close();
  process.disconnect?.();
});
