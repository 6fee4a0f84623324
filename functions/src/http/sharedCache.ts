import { LRUCache } from 'lru-cache';
import { getNumericSetting, type Settings } from '../settings';

const MAX_ENTRY_COUNT = 2000;
const RETRY_DELAY_MS = 30_000;

export interface SharedCache<Value> {
  /** Concurrent callers with the same `key` share one invocation of `load`. */
  get(settings: Settings, key: string, load: () => Promise<Value>): Promise<Value>;
}

interface SharedCacheOptions {
  ttlMs: number;
  /** Whether an expired value is returned when `load` fails. Defaults to true. */
  allowStale?: boolean;
}

/** An in-memory cache for parsed data that is identical for all students. */
export function createSharedCache<Value extends object>({
  ttlMs,
  allowStale = true,
}: SharedCacheOptions): SharedCache<Value> {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    max: MAX_ENTRY_COUNT,
    ttl: ttlMs,
    // Not `allowStaleOnFetchRejection`: that option discards the error when nothing is cached.
    async fetchMethod(_key, staleValue, { context: load, options }) {
      try {
        return await load();
      } catch (error) {
        if (!staleValue || !allowStale) throw error;
        options.ttl = Math.min(options.ttl ?? ttlMs, RETRY_DELAY_MS);
        return staleValue;
      }
    },
  });

  return {
    get(settings, key, load) {
      const ttl = Math.min(ttlMs, getNumericSetting(settings, 'MAX_CACHE_TTL_MS', ttlMs));
      return cache.forceFetch(key, { context: load, ttl });
    },
  };
}
