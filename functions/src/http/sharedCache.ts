import { getErrorCode } from '@nextbell/contract';
import { LRUCache } from 'lru-cache';
import { getNumericSetting, type Settings } from '../settings';

const MAX_ENTRY_COUNT = 2000;
const RETRY_DELAY_MS = 30_000;

export interface SharedCache<Value> {
  /** Concurrent callers with the same `key` share one invocation of `load`. */
  get(settings: Settings, key: string, load: () => Promise<Value>): Promise<Value>;
}

export interface SharedCacheOptions {
  ttlMs: number;
  /** Whether an expired value is returned when `load` fails. Defaults to true. */
  allowStale?: boolean;
  /** Repeats a failure for `RETRY_DELAY_MS`. Unsafe if `load` depends on the caller's session. */
  cacheFailures?: boolean;
}

export function createSharedCache<Value>({
  ttlMs,
  allowStale = true,
  cacheFailures = false,
}: SharedCacheOptions): SharedCache<Value> {
  const cache = new LRUCache<string, PromiseSettledResult<Value>, () => Promise<Value>>({
    max: MAX_ENTRY_COUNT,
    ttl: ttlMs,
    noDeleteOnFetchRejection: true,
    // Not `allowStaleOnFetchRejection`: that option discards the error when nothing is cached.
    async fetchMethod(_key, staleResult, { context: load, options }) {
      try {
        return { status: 'fulfilled', value: await load() };
      } catch (reason) {
        // The app renews a session only on this error, so a stale value would never be replaced.
        if (getErrorCode(reason) === 'session-expired') throw reason;
        options.ttl = Math.min(options.ttl ?? ttlMs, RETRY_DELAY_MS);
        if (allowStale && staleResult?.status === 'fulfilled') return staleResult;
        if (cacheFailures) return { status: 'rejected', reason };
        throw reason;
      }
    },
  });

  return {
    async get(settings, key, load) {
      const ttl = Math.min(ttlMs, getNumericSetting(settings, 'MAX_CACHE_TTL_MS', ttlMs));
      const result = await cache.forceFetch(key, { context: load, ttl });
      if (result.status === 'rejected') throw result.reason;
      return result.value;
    },
  };
}
