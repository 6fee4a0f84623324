import { randomInt, randomUUID } from 'node:crypto';
import { normalizeText } from '@nextbell/contract';
import { escapeText } from 'entities/escape';
import { getCookie, setCookie } from 'hono/cookie';
import { readFields, type SchoolApp, type SchoolContext } from '../module';
import { defineStateSlice } from '../state';
import { findPatron } from './account';
import { BOOKS, getBarcode, getBook, type MockBook } from './books';
import { renderBookLink, renderPage, renderTable } from './markup';

const PAGE_SIZE = 10;
const PUBLISHER = '範例出版社';

/** Keyed by session id and result set id. */
const getResultSets = defineStateSlice(() => new Map<string, MockBook[]>());

function searchBooks(field = '', input = ''): MockBook[] {
  const terms = input.split(/\s+/).map(normalizeText);
  return BOOKS.filter(({ title, author, subject, isbn }) => {
    if (field === 'ISBN') return isbn === input;
    const text = { TI: title, PN: author, SU: subject }[field] ?? title + author + subject;
    return terms.every(term => normalizeText(text).includes(term));
  });
}

function renderHit({ id, title, author, year }: MockBook): string {
  return `<tr><td><img src1="images/defaultBook.png"></td><td>${renderBookLink(id, `${title} /`, 'bookname')}
<div class="bookDetail"><ul><li>作者：${escapeText(author)}<li>出版社：${PUBLISHER}<li>出版年：${year}</ul></div></td></tr>`;
}

function renderRecord({ title, author, year, isbn, subject }: MockBook): string {
  const marcRows = [
    ['010', `|a${isbn}|b平裝`],
    ['200', `|a${title}|f${author}`],
    ['205', '|a初版'],
    ['210', `|a臺北市|c${PUBLISHER}|d${year}`],
    ['606', `|2csh|a${subject}`],
  ].map(([tag = '', data = '']) => [tag, '', escapeText(data)]);
  return renderPage(`<table><tr><td class="mainconC"><h3>${escapeText(title)}</h3>
<div id="detailViewMARC">${renderTable('', ['欄號', '指標', '內容'], marcRows)}</div></td></tr></table>`);
}

function renderCopies({ id, copies, callNumber }: MockBook, isSignedIn: boolean): string {
  const rows = copies.map(({ location, status }, index) => {
    const barcode = getBarcode(id, index);
    const holdUrl = isSignedIn
      ? `reserveAdd.do?id=${id}&amp;site=1&amp;hold=${barcode}&amp;readerType=1&amp;keeproom=1&amp;collectionDef=1&amp;purpose=1`
      : `Login4Reserve.do?id=${id}`;
    const holdLink = status.startsWith('外借') ? `<a href="${holdUrl}">預約</a>` : '';
    return [String(index + 1), barcode, location, callNumber, '一般圖書', status, '', '', holdLink];
  });
  const headers = '序號 條碼號 館藏地/室 索書號 資料類型 館藏狀態/到期日 架區 附件 預約'.split(' ');
  return renderTable('order', headers, rows);
}

function startSearch(context: SchoolContext): Response {
  const { search_field: field, search_input: input } = context.req.query();
  const books = searchBooks(field, input);
  const [firstBook] = books;
  if (field === 'ISBN' && firstBook) return context.redirect(`bookDetail.do?id=${firstBook.id}`);

  const sessionId = randomUUID();
  const resultSetId = randomInt(1e8);
  getResultSets(context.var.state).set(`${sessionId}/${resultSetId}`, books);
  setCookie(context, 'JSESSIONID', sessionId, { path: '/webpac' });
  return context.html(
    renderPage(`<iframe id="leftFrame" src="booksearch.do?resid=${resultSetId}"></iframe>`),
  );
}

function showResults(context: SchoolContext): Response {
  const { resid = '', nowpage = '1' } = context.req.query();
  const key = `${getCookie(context, 'JSESSIONID') ?? ''}/${resid}`;
  const books = getResultSets(context.var.state).get(key);
  if (!books) return context.html(renderPage('查詢逾時'));
  const hits = books.slice((Number(nowpage) - 1) * PAGE_SIZE, Number(nowpage) * PAGE_SIZE);
  return context.html(
    renderPage(`共查得 <em>${books.length}</em> 件<table>${hits.map(renderHit).join('')}</table>`),
  );
}

export function registerCatalog(app: SchoolApp): void {
  app.get('/webpac/bookSearchList.do', startSearch);
  app.get('/webpac/booksearch.do', showResults);
  app.get('/webpac/bookDetail.do', context =>
    context.html(renderRecord(getBook(context.req.query('id')))),
  );
  app.post('/webpac/maintain/HoldListForBookDetailAjax.do', async context => {
    const book = getBook((await readFields(context)).id);
    return context.html(renderCopies(book, findPatron(context) !== undefined));
  });
}
