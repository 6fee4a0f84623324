import type { Hold, LibraryAccount, Loan, PastLoan } from '@nextbell/contract/libraryAccount';
import type { HtmlDocument } from '../parsing/html';
import type { ParsedTable } from '../parsing/table';
import {
  parseFeesDue,
  parseHolds,
  parseLoanHistory,
  parseLoans,
  parsePageCount,
  type WithActionId,
} from './accountPages';
import type { LibrarySession } from './session';
import { fetchAccountPage } from './webpacPage';

export const SUMMARY_PATH = 'personalization/personal.jsp';
const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 50;

/** The contract's output schema strips each `actionId` on the phone. */
export interface AccountState extends LibraryAccount {
  loans: WithActionId<Loan>[];
  holds: WithActionId<Hold>[];
}

async function fetchAllPages<Item>(
  session: LibrarySession,
  action: string,
  parameters: Record<string, string>,
  parse: ($: HtmlDocument) => ParsedTable<Item>,
): Promise<ParsedTable<Item>> {
  const list: ParsedTable<Item> = { items: [], skippedRowCount: 0 };
  let pageCount = 1;
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const query = new URLSearchParams({
      ...parameters,
      nowPage: String(pageNumber),
      pageSize: String(PAGE_SIZE),
    });
    const { $ } = await fetchAccountPage(session, `personalization/${action}?${query.toString()}`);
    const { items, skippedRowCount } = parse($);
    list.items.push(...items);
    list.skippedRowCount += skippedRowCount;
    pageCount = Math.min(parsePageCount($), MAX_PAGE_COUNT);
  }
  return list;
}

export async function fetchAccount(session: LibrarySession): Promise<AccountState> {
  const [loans, holds, summaryPage] = await Promise.all([
    fetchAllPages(session, 'MyLendList.do', {}, parseLoans),
    fetchAllPages(session, 'MyResource.do', { t: 'list' }, parseHolds),
    fetchAccountPage(session, SUMMARY_PATH),
  ]);
  return {
    loans: loans.items,
    holds: holds.items,
    feesDue: parseFeesDue(summaryPage.$),
    skippedRowCount: loans.skippedRowCount + holds.skippedRowCount,
  };
}

export function fetchLoanHistory(session: LibrarySession): Promise<ParsedTable<PastLoan>> {
  const parameters = { order: 'History.lenddate-desc' };
  return fetchAllPages(session, 'MyLendHistory.do', parameters, parseLoanHistory);
}
