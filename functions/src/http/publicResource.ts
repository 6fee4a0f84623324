import type { Settings } from '../settings';
import { download } from './httpClient';
import { createSharedCache, type SharedCacheOptions } from './sharedCache';

export type ResourceLoader<Value> = (settings: Settings, url: string) => Promise<Value>;

/** Downloads and parses a public URL once per `ttlMs` for all students. */
export function createResourceLoader<Value>(
  parse: (body: Buffer, url: string) => Value | Promise<Value>,
  options: SharedCacheOptions,
): ResourceLoader<Value> {
  const cache = createSharedCache<Value>({ ...options, cacheFailures: true });
  return (settings, url) =>
    cache.get(settings, url, async () => parse(await download(settings, url), url));
}
