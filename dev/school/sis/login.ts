import { randomUUID } from 'node:crypto';
import type { Next } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import logins from '../../logins.json';
import { STUDENTS } from '../data/students';
import { readFields, type MenuEntry, type SchoolApp, type SchoolContext } from '../module';
import { defineStateSlice } from '../state';
import { renderAlert, renderForm, renderPage } from './markup';

export const VISITOR_LOGIN = { studentId: 'VISITOR', password: 'shared-visitor-account' };

const EXPIRED_PAGE = renderAlert('Please Logon From Homepage!!');

/** Sessions that passed login_check.jsp and have not yet posted to perchk.jsp. */
const getPendingLogins = defineStateSlice(() => new Map<string, string>());

function renderRejection(reason: string): string {
  return renderPage(
    `<font color="red">\ufeff${reason}</font>${renderForm('index_main.html', { err: 'Y' })}`,
  );
}

async function checkLogin(context: SchoolContext): Promise<string> {
  const { state } = context.var;
  const { uid = '', pwd } = await readFields(context);
  const sessionId = getCookie(context, 'JSESSIONID');
  if (!sessionId || !getCookie(context, 'SKIcpMock')) return EXPIRED_PAGE;
  if (state.config.accountStatus === 'locked') {
    return EXPIRED_PAGE + renderRejection('登入失敗達5次，請於30分鐘後再試');
  }

  const login = [...logins, VISITOR_LOGIN].find(({ studentId }) => studentId === uid);
  if (!login || pwd !== (state.config.passwordOverrides[uid] ?? login.password)) {
    return renderRejection('帳號或密碼錯誤');
  }
  getPendingLogins(state).set(sessionId, uid);
  const accountType = login === VISITOR_LOGIN ? 'X' : 'S';
  return renderPage(
    renderForm('perchk.jsp', { uid, err: 'N', hid_type: accountType, std_vote: '' }),
  );
}

async function confirmLogin(context: SchoolContext, menu: MenuEntry[]): Promise<string> {
  const { state } = context.var;
  const { uid } = await readFields(context);
  const sessionId = getCookie(context, 'JSESSIONID') ?? '';
  if (!uid || getPendingLogins(state).get(sessionId) !== uid) return EXPIRED_PAGE;
  if (state.config.accountStatus === 'password-expired') {
    return renderPage('密碼已逾期<input type=button value=修改密碼 onclick="go_change()">');
  }

  state.studentIdBySessionId.set(sessionId, uid);
  const items = menu
    .filter(({ id }) => !state.config.hiddenMenuIds.includes(id))
    .map(({ id, label }) => `<div onclick="of_display('${id}')">&nbsp;${label}</div>`);
  return renderPage(`<span class=shand>查詢</span>${items.join('')}`);
}

export function registerLoginPages(sis: SchoolApp, menu: MenuEntry[]): void {
  sis.get('/index_main.html', context => {
    setCookie(context, 'JSESSIONID', randomUUID(), { path: '/utaipei', httpOnly: true });
    setCookie(context, 'SKIcpMock', randomUUID(), { path: '/' });
    const inputs = '<input name=uid><input type=password name=pwd><input type=submit name=chk>';
    return context.html(renderPage(renderForm('login_check.jsp', {}, inputs)));
  });
  sis.post('/login_check.jsp', async context => context.html(await checkLogin(context)));
  sis.post('/perchk.jsp', async context => context.html(await confirmLogin(context, menu)));
}

export async function requireSession(
  context: SchoolContext,
  next: Next,
): Promise<Response | undefined> {
  const studentId = context.var.state.studentIdBySessionId.get(
    getCookie(context, 'JSESSIONID') ?? '',
  );
  const student = STUDENTS.find(({ id }) => id === studentId);
  if (!student) return context.html(EXPIRED_PAGE);
  context.set('student', student);
  await next();
  return undefined;
}
