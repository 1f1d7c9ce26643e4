import {parseConfig} from './config.ts';
import {createLogger} from './logger.ts';
import {runCommand} from './runCommand.ts';
import {startServer, waitForShutdownSignal} from './server.ts';

await runCommand(async () => {
  const server = await startServer({config: parseConfig(process.env), logger: createLogger()});
  await waitForShutdownSignal();
  await server.stop();
});
