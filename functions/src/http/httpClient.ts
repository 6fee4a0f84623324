import { AppError } from '@nextbell/contract';
import wrapFetchWithCookies from 'fetch-cookie';
import { getStreamAsBuffer } from 'get-stream';
import { CookieJar } from 'tough-cookie';
import { getNumericSetting, type Settings } from '../settings';

export const DEFAULT_TIMEOUT_MS = 10_000;
export const MAX_RESPONSE_BYTES = 20_000_000;
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];
const USER_AGENT = 'Mozilla/5.0 (compatible; Nextbell)';

export interface HttpRequest {
  /** The request is a POST if there is a body. */
  body?: URLSearchParams | FormData | string;
  headers?: Record<string, string>;
}

export interface HttpResponse {
  /** The URL after redirects. */
  url: string;
  body: Buffer;
}

export type HttpClient = (path: string, request?: HttpRequest) => Promise<HttpResponse>;

/**
 * Creates a client that is confined to the origin of `baseUrl`, redirects included.
 * Error messages name the host only, because a query string can hold an API key.
 */
export function createHttpClient(
  settings: Settings,
  baseUrl: string,
  cookieJar = new CookieJar(),
): HttpClient {
  const { origin, protocol, hostname } = new URL(baseUrl);
  if (protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new AppError('not-configured', `Origin ${origin} must use HTTPS`);
  }
  const timeoutMs = getNumericSetting(settings, 'UPSTREAM_TIMEOUT_MS', DEFAULT_TIMEOUT_MS);

  // The cookie wrapper follows redirects by calling this function once per hop.
  function fetchSameOrigin(url: string, init?: RequestInit): Promise<Response> {
    if (new URL(url).origin !== origin) {
      throw new AppError('page-unrecognized', `${hostname} refers to a different origin`);
    }
    return fetch(url, init);
  }
  const fetchWithCookies = wrapFetchWithCookies(fetchSameOrigin, cookieJar);

  return async (path, { body, headers } = {}) => {
    try {
      const response = await fetchWithCookies(new URL(path, baseUrl).href, {
        method: body ? 'POST' : 'GET',
        body,
        headers: { 'User-Agent': USER_AGENT, ...headers },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok || !response.body) {
        await response.body?.cancel();
        throw new AppError('school-unreachable', `${hostname} returned HTTP ${response.status}`);
      }
      const responseBody = await getStreamAsBuffer(response.body, {
        maxBuffer: MAX_RESPONSE_BYTES,
      });
      return { url: response.url, body: responseBody };
    } catch (error) {
      if (error instanceof AppError) throw error;
      const errorName = error instanceof Error ? error.name : 'unknown error';
      throw new AppError('school-unreachable', `Request to ${hostname} failed: ${errorName}`);
    }
  };
}

export async function download(settings: Settings, url: string): Promise<Buffer> {
  return (await createHttpClient(settings, url)(url)).body;
}

/** Decodes UTF-8 and strips a leading BOM. */
export function decodeText(body: Uint8Array): string {
  return new TextDecoder().decode(body);
}
