import { randomUUID } from 'node:crypto';
import { getCookie, setCookie } from 'hono/cookie';
import { readFields, type SchoolApp, type SchoolContext } from '../module';
import { BOAI_STACKS, getBarcode, getBook } from './books';
import { renderAlertPage, renderBookLink, renderPage, renderTable } from './markup';
import { getPatrons, isPasswordValid, type MockHold, type MockLoan, type Patron } from './state';

export const ACCOUNT_ROOT = '/webpac/personalization';
/** Smaller than the size that the functions ask for, so that they have to page. */
const PAGE_SIZE = 10;
const SIGNED_OUT_PAGE = renderPage('<script>location.href="/webpac/webpacIndex.jsp";</script>');

/** Sessions are kept with those of the SIS, so that one control command expires them all. */
export function findPatron(context: SchoolContext): Patron | undefined {
  const { state } = context.var;
  const sessionKey = `webpac/${getCookie(context, 'JSESSIONID') ?? ''}`;
  return getPatrons(state).get(state.studentIdBySessionId.get(sessionKey) ?? '');
}

export function requirePatron(
  respond: (context: SchoolContext, patron: Patron) => Response | Promise<Response>,
): (context: SchoolContext) => Response | Promise<Response> {
  return context => {
    const patron = findPatron(context);
    return patron ? respond(context, patron) : context.html(SIGNED_OUT_PAGE);
  };
}

function respondWithList(context: SchoolContext, headers: string, rows: string[][]): Response {
  const startIndex = (Number(context.req.query('nowPage') ?? 1) - 1) * PAGE_SIZE;
  const pageRows = rows.slice(startIndex, startIndex + PAGE_SIZE);
  const table = rows.length > 0 ? renderTable('tablesorter', headers.split(' '), pageRows) : '';
  const pageCount = Math.ceil(rows.length / PAGE_SIZE);
  return context.html(renderPage(`<p>共 ${rows.length} 筆資料，共 ${pageCount} 頁</p>${table}`));
}

function renderTitle(bookId: string): string {
  const { title, author } = getBook(bookId);
  return renderBookLink(bookId, `${title} / ${author}`);
}

function toLoanRow({ bookId, loanDate, dueDate, renewalCount, blockReason }: MockLoan): string[] {
  const control = blockReason
    ? `<a href="#" title="${blockReason}">無法續借</a>`
    : `<input type="checkbox" name="extendId" value="L${bookId}">`;
  const copy = [getBarcode(bookId), BOAI_STACKS, getBook(bookId).callNumber];
  return [control, renderTitle(bookId), ...copy, loanDate, dueDate, String(renewalCount)];
}

function toHoldRow({ bookId, placedDate, collectByDate = '', isExpired }: MockHold): string[] {
  const control = isExpired ? '' : `<input type="checkbox" name="id" value="H${bookId}">`;
  const status = isExpired ? '逾期未取' : '預約中';
  return [control, renderTitle(bookId), '博愛館', placedDate, collectByDate, status];
}

function showLoginForm(context: SchoolContext): Response {
  const sessionId = randomUUID();
  setCookie(context, 'JSESSIONID', sessionId, { path: '/webpac' });
  return context.html(
    renderPage(`<form name="memberlogin" method="post" action="personalization/memberLoginAct.do">
<input name="account2"><input type="password" name="passwd2">
<input type="hidden" name="csrfToken" value="csrf-${sessionId}"><input type="hidden" name="rdurl"></form>`),
  );
}

async function logIn(context: SchoolContext): Promise<Response> {
  const { state } = context.var;
  const { account2 = '', passwd2, csrfToken } = await readFields(context);
  if (csrfToken !== `csrf-${getCookie(context, 'JSESSIONID') ?? ''}`) {
    return context.html(SIGNED_OUT_PAGE);
  }
  if (!isPasswordValid(state, account2, passwd2)) {
    return context.html(renderAlertPage('帳號或密碼錯誤，請重新輸入'));
  }
  const sessionId = randomUUID();
  state.studentIdBySessionId.set(`webpac/${sessionId}`, account2);
  setCookie(context, 'JSESSIONID', sessionId, { path: '/webpac' });
  return context.redirect('personal.jsp');
}

export function registerAccountPages(app: SchoolApp): void {
  app.get('/webpac/login.jsp', showLoginForm);
  app.post(`${ACCOUNT_ROOT}/memberLoginAct.do`, logIn);

  const pages: Record<string, (context: SchoolContext, patron: Patron) => Response> = {
    'personal.jsp': (context, { loans, holds, feesDue }) =>
      context.html(
        renderPage(`<p>同學 您好</p><ul><li>借閱/續借 : ${loans.length}
<li>預約 : ${holds.length} 件<li>待繳費用 : ${feesDue.toLocaleString('en')} 元</ul>`),
      ),
    'MyLendList.do': (context, { loans }) =>
      respondWithList(
        context,
        '續借 題名 條碼號 館藏地 索書號 借書日期 到期日 續借次數',
        loans.map(toLoanRow),
      ),
    'MyResource.do': (context, { holds }) =>
      respondWithList(context, '取消 題名 取書館 預約日期 保留日期 狀態', holds.map(toHoldRow)),
    'MyLendHistory.do': (context, { history }) =>
      respondWithList(
        context,
        '題名 借書日期 還書日期',
        history.map(loan => [renderTitle(loan.bookId), loan.loanDate, loan.returnDate]),
      ),
  };
  for (const [name, respond] of Object.entries(pages)) {
    app.get(`${ACCOUNT_ROOT}/${name}`, requirePatron(respond));
  }
}
