import { AppError, type Call } from '@nextbell/contract';
import { CookieJar } from 'tough-cookie';
import * as z from 'zod/mini';
import { unsealSession } from '../auth/sealing';
import { defineHandler, type CallContext, type Handler } from '../handler';
import {
  createHttpClient,
  decodeText,
  type HttpClient,
  type HttpResponse,
} from '../http/httpClient';
import { parseHtml, type HtmlDocument } from '../parsing/html';
import { requireSetting, type Settings } from '../settings';

const menuItemSchema = z.object({ id: z.string(), label: z.string() });
export type MenuItem = z.infer<typeof menuItemSchema>;

const sessionStateSchema = z.object({ cookies: z.string(), menu: z.array(menuItemSchema) });
type SessionState = z.infer<typeof sessionStateSchema>;

// Healthy pages contain 請重新登入 in their idle script, so that phrase is not a marker.
const EXPIRED_PATTERN = /please logon from homepage|location(\.href)?\s*=\s*['"][./]*relogin\.jsp/i;
export const BUSY_MARKER = '系統繁忙';
const END_TAGS = ['</table', '</body', '</html'];

export type SisRequestBody = Record<string, string> | FormData;

export interface SisPage {
  url: string;
  $: HtmlDocument;
}

/** Parses a response that requires a session, and throws if it is an error page. */
export function parseSisPage(html: string): HtmlDocument {
  const $ = parseHtml(html);
  if (EXPIRED_PATTERN.test(html) || $('input[name="pwd"]').length > 0) {
    throw new AppError('session-expired', 'The SIS returned its login or expiry page');
  }
  if (html.includes(BUSY_MARKER) && $('table, form').length === 0) {
    throw new AppError('school-unreachable', 'The SIS returned its busy page');
  }
  // The HTML parser would close the table silently, and the missing rows would look deleted.
  const lowerCaseHtml = html.toLowerCase();
  if (
    lowerCaseHtml.lastIndexOf('<tr') >
    Math.max(...END_TAGS.map(tag => lowerCaseHtml.lastIndexOf(tag)))
  ) {
    throw new AppError('page-unrecognized', 'The page is truncated inside a table');
  }
  return $;
}

/** One student's cookies and menu in the SIS. */
export class SisSession {
  readonly settings: Settings;
  readonly baseUrl: string;
  menu: MenuItem[];
  private readonly cookieJar: CookieJar;
  private readonly httpClient: HttpClient;

  constructor(settings: Settings, state?: SessionState) {
    this.settings = settings;
    this.baseUrl = requireSetting(settings, 'SIS_URL').replace(/\/?$/, '/');
    this.menu = state?.menu ?? [];
    this.cookieJar = state ? CookieJar.deserializeSync(state.cookies) : new CookieJar();
    this.httpClient = createHttpClient(settings, this.baseUrl, this.cookieJar);
  }

  /** Sends a POST, or a GET if `body` is undefined. `path` is relative to `baseUrl`. */
  sendRequest(
    path: string,
    body?: SisRequestBody,
    refererPath = 'perchk.jsp',
  ): Promise<HttpResponse> {
    const referer = new URL(refererPath, this.baseUrl);
    return this.httpClient(path, {
      body: body === undefined || body instanceof FormData ? body : new URLSearchParams(body),
      headers: { Referer: referer.href, Origin: referer.origin },
    });
  }

  async fetchPage(path: string, body?: SisRequestBody): Promise<SisPage> {
    const response = await this.sendRequest(path, body);
    return { url: response.url, $: parseSisPage(decodeText(response.body)) };
  }

  serialize(): SessionState {
    return { cookies: JSON.stringify(this.cookieJar.serializeSync()), menu: this.menu };
  }
}

/** Defines a handler that runs in the caller's SIS session. */
export function defineSisHandler<Input, Output>(
  call: Call<Input, Output>,
  handle: (session: SisSession, input: Input, context: CallContext) => Promise<NoInfer<Output>>,
): Handler {
  return defineHandler(call, async (input, context) => {
    const { settings, uid, sealedSession } = context;
    const state = await unsealSession(settings, uid, sealedSession, sessionStateSchema);
    return handle(new SisSession(settings, state), input, context);
  });
}
