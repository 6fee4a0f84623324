import { addDays, toSchoolDate } from '@nextbell/contract';
import { readFields, type SchoolApp, type SchoolContext } from '../module';
import { getNow } from '../state';
import { ACCOUNT_ROOT, requirePatron } from './account';
import { getBook } from './books';
import { renderAlertPage, renderPage } from './markup';
import { getLibraryConfig, handleWrite, type Patron } from './state';

// The real limits are unknown.
const RENEWAL_DAYS = 28;
const MAX_RENEWAL_COUNT = 2;
const MIN_PASSWORD_LENGTH = 8;

export const PASSWORD_PATH = 'personalization/changePassword.do';

/** `applyWrite` returns the text of an alert, or null for a page without one. */
function respondToWrite(context: SchoolContext, applyWrite: () => string | null): Response {
  const respond = (message: string | null): Response =>
    context.html(message === null ? renderPage('') : renderAlertPage(message));
  return handleWrite(context, () => respond(applyWrite()), respond(null));
}

function renewLoans(patron: Patron, actionIds: string[]): string | null {
  const loans = patron.loans.filter(loan => actionIds.includes(`L${loan.bookId}`));
  const renewableLoans = loans.filter(
    loan => !loan.blockReason && loan.renewalCount < MAX_RENEWAL_COUNT,
  );
  for (const loan of renewableLoans) {
    loan.dueDate = addDays(loan.dueDate, RENEWAL_DAYS);
    loan.renewalCount++;
  }
  return renewableLoans.length < loans.length ? '已達續借次數上限' : null;
}

async function runListAction(context: SchoolContext, patron: Patron): Promise<Response> {
  const fields = new URLSearchParams(await context.req.text());
  return respondToWrite(context, () => {
    if (fields.get('action') === 'lendContinue')
      return renewLoans(patron, fields.getAll('extendId'));
    if (fields.get('action') !== 'ReserveCancer') return '參數錯誤';
    patron.holds = patron.holds.filter(hold => !fields.getAll('id').includes(`H${hold.bookId}`));
    return null;
  });
}

/** Accepts a duplicate, so that tests can tell whether the client sent one. */
async function placeHold(context: SchoolContext, patron: Patron): Promise<Response> {
  const { state } = context.var;
  const { id } = getBook((await readFields(context)).id);
  if (context.req.method === 'GET' && getLibraryConfig(state).hasHoldForm) {
    return context.html(
      renderPage(`<form method="post" action="reserveAdd.do"><input type="hidden" name="id" value="${id}">
<select name="site"><option value="1">博愛館</select></form>`),
    );
  }
  return respondToWrite(context, () => {
    if (patron.feesDue > 0) return '尚有待繳費用，無法預約';
    patron.holds.push({ bookId: id, placedDate: toSchoolDate(getNow(state)) });
    return '預約成功';
  });
}

function showPasswordForm(context: SchoolContext): Response {
  const inputs = ['oldPwd', 'newPwd', 'newPwd2'].map(
    name => `<input type="password" name="${name}">`,
  );
  return context.html(renderPage(`<form method="post">${inputs.join('')}</form>`));
}

async function changePassword(context: SchoolContext, patron: Patron): Promise<Response> {
  const { oldPwd, newPwd = '', newPwd2 } = await readFields(context);
  return respondToWrite(context, () => {
    if (oldPwd !== patron.password) return '原密碼錯誤';
    if (newPwd !== newPwd2) return '兩次輸入不一致';
    if (newPwd.length < MIN_PASSWORD_LENGTH) return `密碼至少須 ${MIN_PASSWORD_LENGTH} 個字元`;
    patron.password = newPwd;
    return '密碼修改成功';
  });
}

export function registerAccountWrites(app: SchoolApp): void {
  app.post(`${ACCOUNT_ROOT}/myListAct.do`, requirePatron(runListAction));
  app.on(['GET', 'POST'], '/webpac/reserveAdd.do', requirePatron(placeHold));
  app.get(`/webpac/${PASSWORD_PATH}`, requirePatron(showPasswordForm));
  app.post(`/webpac/${PASSWORD_PATH}`, requirePatron(changePassword));
}
