import { AppError, getErrorCode } from '@nextbell/contract';
import type { Credentials } from '@nextbell/contract/auth';
import type { LibrarySystem } from '@nextbell/contract/librarySession';
import { rethrowAsPasswordUnsent } from '../auth/passwordUnsent';
import { getVisibleText, parseForm } from '../parsing/html';
import type { Settings } from '../settings';
import { SUMMARY_PATH } from './account';
import { fetchCsrfToken, mutationResultSchema, sendOperation } from './graphql';
import { LibrarySession } from './session';
import { fetchAccountPage, fetchPage, parseAlert } from './webpacPage';

const LOGIN_FORM_SELECTOR = 'form:has([name="account2"])';
const LOCKED_PATTERN = /已(被|遭)?(鎖定|停用)/;
const WRONG_PASSWORD_PATTERN = /(帳號|密碼).{0,6}(錯誤|有誤|不正確|不符)|[無查]無?此(帳號|讀者)/;

type SendCredentials = (credentials: Credentials) => Promise<void>;

/** Only a clear message is a rejection, because the app erases a rejected password. */
function assertNotRejected(message: string): void {
  if (LOCKED_PATTERN.test(message)) {
    throw new AppError('account-locked', 'The library account is locked');
  }
  if (WRONG_PASSWORD_PATTERN.test(message)) {
    throw new AppError('library-invalid-credentials', 'The library rejected the credentials');
  }
}

async function prepareCatalogLogin(session: LibrarySession): Promise<SendCredentials> {
  const { url, $ } = await fetchPage(session, 'login.jsp');
  const { action, fields } = parseForm($, LOGIN_FORM_SELECTOR);
  const passwordName = 'txtps' in fields ? 'txtps' : 'passwd2';
  const actionUrl = new URL(action || 'personalization/memberLoginAct.do', url).href;

  return async ({ studentId, password }) => {
    const loginFields = { ...fields, account2: studentId, [passwordName]: password };
    assertNotRejected(parseAlert((await fetchPage(session, actionUrl, loginFields)).$));
    const summaryPage = await fetchAccountPage(session, SUMMARY_PATH);
    if (!getVisibleText(summaryPage.$).includes('您好')) {
      throw new AppError('page-unrecognized', 'The account summary has no greeting');
    }
  };
}

async function prepareBookingLogin(session: LibrarySession): Promise<SendCredentials> {
  session.csrfToken = await fetchCsrfToken(session);

  return async ({ studentId, password }) => {
    const { success, message } = await sendOperation(session, {
      type: 'mutation',
      name: 'ssoLogin',
      variables: { user: studentId, pass: password, captcha: '' },
      selection: 'success message',
      schema: mutationResultSchema,
    });
    if (!success) {
      assertNotRejected(message ?? '');
      throw new AppError('school-unreachable', 'ssoLogin failed without a known reason');
    }
    // The token can be replaced together with the session.
    session.csrfToken = await fetchCsrfToken(session);
  };
}

/** Loads the login form without sending anything secret. */
export async function prepareLogin(
  settings: Settings,
  system: LibrarySystem,
): Promise<[LibrarySession, SendCredentials]> {
  try {
    const session = new LibrarySession(settings, system);
    const prepare = system === 'catalog' ? prepareCatalogLogin : prepareBookingLogin;
    return [session, await prepare(session)];
  } catch (error) {
    return rethrowAsPasswordUnsent(error);
  }
}

/** Transmits the password at most once. */
export async function logInToLibrary(
  settings: Settings,
  system: LibrarySystem,
  credentials: Credentials,
): Promise<LibrarySession> {
  const [session, sendCredentials] = await prepareLogin(settings, system);
  try {
    await sendCredentials(credentials);
    return session;
  } catch (error) {
    if (getErrorCode(error) !== 'library-session-expired') throw error;
    throw new AppError('school-unreachable', 'The login neither failed nor opened a session');
  }
}
