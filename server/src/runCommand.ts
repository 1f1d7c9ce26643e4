import {ConfigError} from './config.ts';
import {isConnectionError} from './db/errors.ts';

/** Runs an entry point, and ends the process with one line when the configuration or the database is at fault. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (error instanceof ConfigError) {
      console.error(error.message);
    } else if (isConnectionError(error)) {
      console.error('PostgreSQL is unreachable at DATABASE_URL.');
    } else {
      throw error;
    }
    process.exit(1);
  }
}
