import type {KeyValueStorage} from 'services';

/** `device` outlives a sign-out; `cache` ends with the session; `queue` also outlives an expired session. */
type Scope = 'device' | 'cache' | 'queue';

export interface StoredValueDefinition<Value> {
  scope: Scope;
  name: string;
  /** The format version. Raising it requires a branch in `parse` that converts each older version. */
  version: number;
  /** Returns undefined, or throws, when `data` is not a valid value. */
  parse(data: unknown, storedVersion: number): Value | undefined;
}

export interface StoredValue<Value> {
  /** Resolves to undefined when the entry is missing or corrupt. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function openStoredValue<Value>(
  storage: KeyValueStorage,
  {scope, name, version, parse}: StoredValueDefinition<Value>,
  userId?: string,
): StoredValue<Value> {
  const key = scope === 'device' ? `device:${name}` : `${scope}:${userId}:${name}`;
  return {
    async read() {
      const text = await storage.getItem(key);
      try {
        const entry = JSON.parse(text ?? '');
        return entry.version <= version ? parse(entry.data, entry.version) : undefined;
      } catch {
        return undefined;
      }
    },
    write: data => storage.setItem(key, JSON.stringify({version, data})),
    remove: () => storage.removeItem(key),
  };
}

export async function removeAccountValues(
  storage: KeyValueStorage,
  userId: string,
  scopes: Scope[],
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key =>
    scopes.some(scope => key.startsWith(`${scope}:${userId}:`)),
  );
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
