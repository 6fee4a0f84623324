import { AppError, type SchoolDate } from '@nextbell/contract';
import type { Hold, Loan, PastLoan } from '@nextbell/contract/libraryAccount';
import { getVisibleText, type HtmlDocument, type HtmlSelection } from '../parsing/html';
import { findCount } from '../parsing/numbers';
import { findDate } from '../parsing/rocDate';
import { parseTable, type ParsedTable, type TableDefinition } from '../parsing/table';
import { parseTitleCell } from './webpacPage';

const TITLE_HEADERS = ['題名', '書名'];
const LOAN_DATE_HEADERS = ['借書日期', '借閱日期', '借出日期'];

/** `actionId` is the value of the row's checkbox, which a renewal or a cancellation posts. */
export type WithActionId<Item> = Item & { actionId: string | null };

function parseList<Key extends string, Item>(
  $: HtmlDocument,
  definition: TableDefinition<Key, Item>,
): ParsedTable<Item> {
  const isEmpty = findCount(getVisibleText($), /共\s*(\d+)\s*筆/) === 0;
  return isEmpty ? { items: [], skippedRowCount: 0 } : parseTable($, definition);
}

function requireDate(text: string, fieldName: string): SchoolDate {
  const date = findDate(text);
  if (!date) throw new AppError('page-unrecognized', `${fieldName} is not a date`);
  return date;
}

function findActionId(cell: HtmlSelection): string | null {
  return cell.parent().find('input[type="checkbox"]:enabled').attr('value') ?? null;
}

export function parseLoans($: HtmlDocument): ParsedTable<WithActionId<Loan>> {
  return parseList($, {
    columns: {
      title: TITLE_HEADERS,
      barcode: ['條碼號', '條碼', '登錄號'],
      callNumber: ['索書號'],
      location: ['館藏地', '典藏地', '借閱館'],
      loanDate: LOAN_DATE_HEADERS,
      dueDate: ['到期日', '應還日期'],
      renewalCount: ['續借次數'],
    },
    requiredColumns: ['title', 'dueDate'],
    parseRow(row) {
      const titleCell = row.getCell('title');
      const actionId = findActionId(titleCell);
      const reason = titleCell.parent().find('a:contains("無法續借")').attr('title')?.trim() ?? '';
      return {
        ...parseTitleCell(titleCell),
        id:
          row.getText('barcode') ||
          [row.getText('title'), row.getText('callNumber'), row.getText('loanDate')].join('|'),
        location: row.getText('location'),
        loanDate: findDate(row.getText('loanDate')),
        dueDate: requireDate(row.getText('dueDate'), 'dueDate'),
        renewalCount: findCount(row.getText('renewalCount'), /(\d+)/),
        renewalRefusal: actionId === null ? { reason } : null,
        actionId,
      };
    },
  });
}

function toHoldState(statusText: string, collectByDate: SchoolDate | null): Hold['state'] {
  if (/逾期未取|過期|失效/.test(statusText)) return 'expired';
  return collectByDate !== null || /已到館|待取/.test(statusText) ? 'ready' : 'waiting';
}

export function parseHolds($: HtmlDocument): ParsedTable<WithActionId<Hold>> {
  return parseList($, {
    columns: {
      title: TITLE_HEADERS,
      location: ['取書館', '取書地'],
      placedDate: ['預約日期'],
      collectByDate: ['保留日期', '保留期限'],
      status: ['預約狀態', '狀態'],
    },
    requiredColumns: ['title', 'placedDate'],
    parseRow(row) {
      const actionId = findActionId(row.getCell('title'));
      const collectByDate = findDate(row.getText('collectByDate'));
      const book = parseTitleCell(row.getCell('title'));
      return {
        // Not `actionId`: a hold can lose its checkbox when the book arrives.
        id: [book.bookId, book.title, row.getText('placedDate')].join('|'),
        bookId: book.bookId,
        title: book.title,
        location: row.getText('location'),
        state: toHoldState(row.getText('status'), collectByDate),
        placedDate: findDate(row.getText('placedDate')),
        collectByDate,
        canCancel: actionId !== null,
        actionId,
      };
    },
  });
}

export function parseLoanHistory($: HtmlDocument): ParsedTable<PastLoan> {
  return parseList($, {
    columns: {
      title: TITLE_HEADERS,
      loanDate: LOAN_DATE_HEADERS,
      returnDate: ['還書日期', '歸還日期'],
    },
    requiredColumns: ['title', 'loanDate'],
    parseRow: row => ({
      ...parseTitleCell(row.getCell('title')),
      loanDate: requireDate(row.getText('loanDate'), 'loanDate'),
      returnDate: findDate(row.getText('returnDate')),
    }),
  });
}

export function parsePageCount($: HtmlDocument): number {
  return findCount(getVisibleText($), /共\s*(\d+)\s*頁/) ?? 1;
}

export function parseFeesDue($: HtmlDocument): number | null {
  return findCount(getVisibleText($), /待繳費用\s*:\s*(\d+(?:\.\d+)?)/);
}
