import {LRUCache} from 'lru-cache';

export interface Session {
  id: string;
  userId: string;
}

/** Sessions by token hash. It saves a query per request; revocation events clear it on every instance. */
export type SessionCache = LRUCache<string, Session & {lastUsedAt: Date}>;

export function createSessionCache(): SessionCache {
  return new LRUCache({max: 10_000, ttl: 10_000});
}
