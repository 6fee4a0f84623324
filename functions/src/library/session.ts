import { AppError, getErrorCode } from '@nextbell/contract';
import type { LibraryCall, LibrarySystem } from '@nextbell/contract/librarySession';
import { CookieJar } from 'tough-cookie';
import * as z from 'zod/mini';
import { unsealSession } from '../auth/sealing';
import { defineHandler, type Handler } from '../handler';
import { createHttpClient, type HttpClient } from '../http/httpClient';
import { requireSetting, type Settings } from '../settings';

const URL_SETTING_BY_SYSTEM = { catalog: 'LIBRARY_URL', booking: 'BOOKING_URL' };

const sessionStateSchema = z.object({ cookies: z.string(), csrfToken: z.string() });
type SessionState = z.infer<typeof sessionStateSchema>;

/** The cookies of one visitor or student in one of the library's systems. */
export class LibrarySession {
  readonly settings: Settings;
  /** Refuses plain HTTP, loopback aside, and any redirect to another origin. */
  readonly sendRequest: HttpClient;
  csrfToken: string;
  private readonly baseUrl: string;
  private readonly cookieJar: CookieJar;

  constructor(settings: Settings, system: LibrarySystem, state?: SessionState) {
    this.baseUrl = requireSetting(settings, URL_SETTING_BY_SYSTEM[system]).replace(/\/?$/, '/');
    this.settings = settings;
    this.csrfToken = state?.csrfToken ?? '';
    this.cookieJar = state ? CookieJar.deserializeSync(state.cookies) : new CookieJar();
    this.sendRequest = createHttpClient(settings, this.baseUrl, this.cookieJar);
  }

  getCookie(name: string): string | undefined {
    return this.cookieJar.getCookiesSync(this.baseUrl).find(({ key }) => key === name)?.value;
  }

  serialize(): SessionState {
    return { cookies: JSON.stringify(this.cookieJar.serializeSync()), csrfToken: this.csrfToken };
  }
}

export function defineLibraryHandler<Input, Output>(
  call: LibraryCall<Input, Output>,
  handle: (session: LibrarySession, input: Input) => Promise<NoInfer<Output>>,
): Handler {
  return defineHandler(call, async ({ sealedSession, input }, { settings, uid }) => {
    const state = await unsealSession(settings, uid, sealedSession, sessionStateSchema).catch(
      (error: unknown) => {
        // `session-expired` would make the app log in to the SIS instead.
        if (getErrorCode(error) !== 'session-expired') throw error;
        throw new AppError('library-session-expired', 'sealedSession is expired or invalid');
      },
    );
    return handle(new LibrarySession(settings, call.system, state), input);
  });
}
