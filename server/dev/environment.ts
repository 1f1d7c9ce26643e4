import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

function readEnvironmentFile(name: string): Record<string, string | undefined> {
  const url = new URL(`../${name}`, import.meta.url);
  return existsSync(url) ? (parseEnv(readFileSync(url, 'utf8')) as Record<string, string>) : {};
}

/** The process environment overrides server/.env, which overrides server/.env.example. */
export function readDevelopmentEnvironment(): Record<string, string | undefined> {
  return {...readEnvironmentFile('.env.example'), ...readEnvironmentFile('.env'), ...process.env};
}
