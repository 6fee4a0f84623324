import fc from 'fast-check';
import { expect, test } from 'vitest';
import { renderPage, renderTable } from '../../../dev/school/library/markup';
import { parseHtml } from '../parsing/html';
import { findDate } from '../parsing/rocDate';
import { parseLoans } from './accountPages';
import { parseBookDescription, parseCopies } from './catalogPages';
import { parseAlert } from './webpacPage';

const createPage = (headers, rows) => parseHtml(renderPage(renderTable('order', headers, rows)));

test.each([
  ['外借 / 2026-10-23', '2026-10-23'],
  ['2026/1/5 23:59', '2026-01-05'],
  ['115.10.23', '2026-10-23'],
  ['2026-02-30', null],
  ['', null],
])('findDate(%j) is %s', (text, expected) => {
  expect(findDate(text)).toBe(expected);
});

test('an alert inside a validator is not a message of the page', () => {
  expect(parseAlert(parseHtml(renderPage('')))).toBe('');
});

test('loans parse with their columns in any order', () => {
  const columns = Object.entries({
    題名: '書 / 作者',
    到期日: '2026-10-23',
    借書日期: '2026-09-23',
  });
  fc.assert(
    fc.property(fc.shuffledSubarray(columns, { minLength: 3 }), shuffled => {
      const page = createPage(
        shuffled.map(([header]) => header),
        [shuffled.map(([, cell]) => cell)],
      );
      expect(parseLoans(page).items).toMatchObject([
        { title: '書', author: '作者', dueDate: '2026-10-23', loanDate: '2026-09-23' },
      ]);
    }),
  );
});

test('a loan without a due date is skipped and counted', () => {
  const page = createPage(
    ['題名', '到期日'],
    [
      ['甲', '2026-10-23'],
      ['乙', '?'],
    ],
  );

  expect(parseLoans(page)).toMatchObject({ items: [{ title: '甲' }], skippedRowCount: 1 });
});

test('a page without the loan table is an error, not an empty list', () => {
  expect(() => parseLoans(parseHtml('<p>維護中</p>'))).toThrow('No table');
});

test.each([
  ['書在館', 'onShelf'],
  ['借出', 'onLoan'],
  ['不外借', 'other'],
  ['整理中', 'other'],
])('copy status %s is %s', (statusText, expected) => {
  const page = createPage(['索書號', '狀態'], [['312', statusText]]);

  expect(parseCopies(page).items[0].copy.status).toBe(expected);
});

test('a MARC 21 record takes its ISBN from field 020', () => {
  const table = renderTable(
    '',
    [],
    [
      ['010', '', '|a2001012345'],
      ['020', '', '|a9780306406157 :'],
      ['245', '', '|aTitle /|cA. Author'],
    ],
  );
  const page = parseHtml(
    `<table><td class="mainconC"><h3>Title</h3><div id="detailViewMARC">${table}`,
  );

  expect(parseBookDescription(page)).toMatchObject({ isbn: '9780306406157', author: 'A. Author' });
});
