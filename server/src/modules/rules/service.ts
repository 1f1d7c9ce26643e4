import {readFileSync} from 'node:fs';
import {type Rules, rulesSchema} from './schemas.ts';

const CONTENT_DIRECTORY = new URL('../../../content/rules/', import.meta.url);

let cachedRules: Rules | undefined;

function readContentFile(name: string): object {
  return JSON.parse(readFileSync(new URL(`${name}.json`, CONTENT_DIRECTORY), 'utf8')) as object;
}

/** Reads the content on the first call. Throws when it does not match the schema. */
export function getRules(): Rules {
  cachedRules ??= rulesSchema.parse({
    ...readContentFile('manifest'),
    rulebooks: {en: readContentFile('en'), nl: readContentFile('nl'), fr: readContentFile('fr')},
  });
  return cachedRules;
}
