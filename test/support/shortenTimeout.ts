import { onTestFinished, vi } from 'vitest';

const realFetch = globalThis.fetch;

/** Requests to other paths have no timeout, so that a slow machine cannot fail another step. */
export function shortenTimeout(backend, pathPart, timeoutMs) {
  backend.settings.UPSTREAM_TIMEOUT_MS = String(timeoutMs);
  vi.stubGlobal('fetch', (url, init) =>
    realFetch(url, url.includes(pathPart) ? init : { ...init, signal: null }),
  );
  onTestFinished(() => vi.unstubAllGlobals());
}
