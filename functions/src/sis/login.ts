import { AppError } from '@nextbell/contract';
import type { Credentials } from '@nextbell/contract/auth';
import { rethrowAsPasswordUnsent } from '../auth/passwordUnsent';
import { decodeText } from '../http/httpClient';
import { getText, parseForm, parseHtml, type HtmlDocument } from '../parsing/html';
import type { Settings } from '../settings';
import { parseMenu } from './menu';
import { BUSY_MARKER, parseSisPage, SisSession, type MenuItem } from './session';

const LOCKED_PATTERN = /登入失敗達\d+次|已(被|遭)?鎖定/;
const WRONG_PASSWORD_MARKER = '無此帳號或密碼';
const VISITOR_ACCOUNT_TYPE = 'X';

/** The order matters: a locked or busy page can also carry the generic rejection flag. */
export function assertLoginNotRejected($: HtmlDocument): void {
  const errorFlag = $('input[name="err"]').attr('value')?.trim();
  // Error pages only define go_change; a page that demands a change has a control that calls it.
  const hasPasswordChangeControl = $('[onclick*="go_change("]').length > 0;
  const hasMenu = parseMenu($).length > 0;
  if (hasMenu || (errorFlag === 'N' && !hasPasswordChangeControl)) return;

  const text = getText($.root());
  if (LOCKED_PATTERN.test(text)) throw new AppError('account-locked', 'The SIS account is locked');
  if (text.includes(BUSY_MARKER)) throw new AppError('school-unreachable', 'The SIS is busy');
  if (hasPasswordChangeControl) {
    throw new AppError('password-change-required', 'The SIS requires a password change');
  }
  if (errorFlag === 'Y' || text.includes(WRONG_PASSWORD_MARKER)) {
    throw new AppError('invalid-credentials', 'The SIS rejected the credentials');
  }
}

async function openEntryPage(settings: Settings): Promise<SisSession> {
  const session = new SisSession(settings);
  const response = await session.sendRequest('index_main.html').catch(() => null);
  if (!response || parseHtml(decodeText(response.body))('[name="pwd"], #pwd').length === 0) {
    throw new AppError('school-unreachable', 'The SIS login form is unavailable');
  }
  return session;
}

async function submitCredentials(
  session: SisSession,
  credentials: Credentials,
): Promise<Record<string, string>> {
  const fields = {
    uid: credentials.studentId,
    pwd: credentials.password,
    myway: 'yes',
    check_choice: '',
    teach_roll: '',
    std_dorm: '',
    std_vote: '',
    std_choice: '',
  };
  const response = await session.sendRequest('login_check.jsp', fields, 'index_main.html');
  const $ = parseHtml(decodeText(response.body));
  assertLoginNotRejected($);

  const confirmation = parseForm($, 'form#thisform').fields;
  if (confirmation.err !== 'N') {
    throw new AppError('page-unrecognized', 'login_check.jsp did not return err=N');
  }
  if (confirmation.hid_type === VISITOR_ACCOUNT_TYPE) {
    throw new AppError('not-a-student', 'The credentials belong to the shared visitor account');
  }
  return confirmation;
}

async function confirmLogin(
  session: SisSession,
  fields: Record<string, string>,
): Promise<MenuItem[]> {
  const html = decodeText(
    (await session.sendRequest('perchk.jsp', fields, 'login_check.jsp')).body,
  );
  assertLoginNotRejected(parseHtml(html));

  // The menu is either the response itself or a frame of it.
  const $ = parseSisPage(html);
  const inlineMenu = parseMenu($);
  if (inlineMenu.length > 0) return inlineMenu;
  const menuPage = await session.fetchPage($('[name="Lmenu"]').attr('src') ?? 'f_left.jsp');
  const frameMenu = parseMenu(menuPage.$);
  if (frameMenu.length === 0) throw new AppError('page-unrecognized', 'The SIS menu has no items');
  return frameMenu;
}

/** Transmits the password at most once: repeated failures lock the student's account. */
export async function logIn(settings: Settings, credentials: Credentials): Promise<SisSession> {
  const session = await openEntryPage(settings).catch(rethrowAsPasswordUnsent);
  try {
    session.menu = await confirmLogin(session, await submitCredentials(session, credentials));
    return session;
  } catch (error) {
    // An unexpected page is no evidence of a wrong password.
    if (
      error instanceof AppError &&
      ['page-unrecognized', 'session-expired'].includes(error.code)
    ) {
      throw new AppError('school-unreachable', error.message);
    }
    throw error;
  }
}
