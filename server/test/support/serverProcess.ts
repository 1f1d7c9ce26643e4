import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {readDevelopmentEnvironment} from '../../dev/environment.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Starts the production build in its own process, on a free port unless `environment` sets PORT. */
export async function startServerProcess(
  environment: Record<string, string>,
  {
    nodeArguments = ['dist/main.js'],
    onOutput,
  }: {nodeArguments?: string[]; onOutput?: (text: string) => void} = {},
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...readDevelopmentEnvironment(),
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const url = await new Promise<string>((resolve, reject) => {
    const findUrl = (data: Buffer) => {
      const match = data.toString().match(/"url":"([^"]+)"/)?.[1];
      if (match) {
        child.stdout.off('data', findUrl);
        resolve(match);
      }
    };
    child.stdout.on('data', findUrl).on('data', (data: Buffer) => onOutput?.(data.toString()));
    void exitCode.then(code =>
      reject(new Error(`The server exited with code ${code} during start-up`)),
    );
  });
  return {
    url,
    exitCode,
    getResidentMegabytes: () =>
      Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
