import {LRUCache} from 'lru-cache';

export interface Session {
  id: string;
  userId: string;
}

/** Saves a query per request; revocation events clear it on every instance. */
export interface SessionCache {
  sessionsByTokenHash: LRUCache<string, Session & {lastUsedAt: Date}>;
  /** A change shows that a revocation happened while a session was being read. */
  revocationCount: number;
}

export function createSessionCache(): SessionCache {
  return {sessionsByTokenHash: new LRUCache({max: 10_000, ttl: 10_000}), revocationCount: 0};
}
