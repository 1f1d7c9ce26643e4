import {execFile, execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {type AddressInfo, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner(): {uid?: number; gid?: number} {
  const readId = (option: string) => Number(execFileSync('id', [option, 'postgres']));
  return process.getuid?.() === 0 ? {uid: readId('-u'), gid: readId('-g')} : {};
}

/** A cluster of the test's own, which it may crash. */
export async function createPostgresCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'carreau-faults-'));
  const owner = getClusterOwner();
  await chown(directory, owner.uid ?? -1, owner.gid ?? -1);
  const port = await findFreePort();
  const runProgram = (program: string, ...programArguments: string[]) =>
    promisify(execFile)(program, ['--pgdata', directory, ...programArguments], {
      cwd: directory,
      ...owner,
    });

  const serverOptions = `-p ${port} -k ${directory} -c listen_addresses=127.0.0.1`;
  const start = () =>
    runProgram('pg_ctl', '--log', 'server.log', '--options', serverOptions, '--wait', 'start');
  /** Stops without a checkpoint, so the next start runs crash recovery. */
  const crash = () => runProgram('pg_ctl', '--mode', 'immediate', 'stop');

  await runProgram(
    'initdb',
    '--username',
    'postgres',
    '--auth',
    'trust',
    '--encoding',
    'UTF8',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      // It is already stopped when a test failed during an outage.
      await crash().catch(() => {});
      await rm(directory, {recursive: true});
    },
  };
}
