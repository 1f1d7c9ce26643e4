import {type ChildProcess, fork} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';
import {createApiProxy} from './vite.config';

const PREVIEW_PORT = 5173;
const METRO_PORT = 8081;

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

if (!existsSync(resolvePath('../server/node_modules'))) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  const runningChildren = children.filter(
    child => child.exitCode === null && child.signalCode === null,
  );
  await Promise.all(runningChildren.map(child => child.kill() && once(child, 'exit')));
  process.exit(exitCode);
}

/** When one process ends, all do. */
function startProcess(...forkArguments: Parameters<typeof fork>): ChildProcess {
  const child = fork(...forkArguments);
  children.push(child);
  return child.on('exit', exitCode => stopAll(exitCode ?? 0));
}

process.on('SIGINT', () => stopAll(0)).on('SIGTERM', () => stopAll(0));

const server = startProcess(resolvePath('../server/dev/main.ts'), process.argv.slice(2), {
  cwd: resolvePath('../server'),
  execArgv: ['--import', 'tsx'],
});
const [{serverUrl, mailViewerUrl}] = await once(server, 'message');
const {hostname} = new URL(serverUrl);

startProcess(
  resolvePath('../node_modules/react-native/cli.js'),
  ['start', '--host', hostname, '--port', String(METRO_PORT), '--no-interactive'],
  {cwd: resolvePath('..'), execArgv: [], stdio: ['ignore', 'ignore', 'inherit', 'ipc']},
);

const preview = await createServer({
  configFile: resolvePath('vite.config.ts'),
  logLevel: 'warn',
  clearScreen: false,
  server: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    proxy: {'/api': createApiProxy(serverUrl), '/mail': mailViewerUrl},
  },
});
await preview.listen();

console.log(`Metro        http://${hostname}:${METRO_PORT}`);
console.log(`Preview      ${preview.resolvedUrls?.local[0]}  (open this; Ctrl-C stops everything)`);
