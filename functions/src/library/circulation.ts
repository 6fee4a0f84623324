import {
  findActiveHold,
  type HoldResult,
  type LibraryAccount,
  type RenewalRequest,
} from '@nextbell/contract/libraryAccount';
import type { Refusal } from '@nextbell/contract/librarySession';
import { parseForm } from '../parsing/html';
import { fetchAccount, type AccountState } from './account';
import { fetchCopies } from './catalog';
import { confirmWrite } from './confirmWrite';
import type { LibrarySession } from './session';
import { fetchPage, parseAlert } from './webpacPage';

const HOLD_FORM_SELECTOR = 'form[action*="reserve" i]';
const UNEXPLAINED_REFUSAL = { reason: '' };

async function postListAction(
  session: LibrarySession,
  action: string,
  idFieldName: string,
  actionIds: string[],
): Promise<string> {
  const { $ } = await fetchPage(session, 'personalization/myListAct.do', [
    ['action', action],
    ...actionIds.map((id): [string, string] => [idFieldName, id]),
  ]);
  return parseAlert($);
}

export async function renewLoans(
  session: LibrarySession,
  requests: RenewalRequest[],
): Promise<{ account: LibraryAccount; refusals: Refusal[] }> {
  const listPendingIds = ({ loans }: AccountState): string[] =>
    loans
      .filter(loan => requests.some(({ id, dueDate }) => id === loan.id && loan.dueDate <= dueDate))
      .flatMap(loan => loan.actionId ?? []);

  const { state: account, refusal } = await confirmWrite({
    readState: () => fetchAccount(session),
    isApplied: state => listPendingIds(state).length === 0,
    prepare: state => () =>
      postListAction(session, 'lendContinue', 'extendId', listPendingIds(state)),
  });
  const refusals = requests.map(({ id, dueDate }) => {
    const loan = account.loans.find(candidate => candidate.id === id);
    if (loan && loan.dueDate > dueDate) return null;
    return loan?.renewalRefusal ?? refusal ?? UNEXPLAINED_REFUSAL;
  });
  return { account, refusals };
}

/** The link either places the hold or returns a form that does. */
async function followHoldLink(session: LibrarySession, holdPath: string): Promise<string> {
  const { url, $ } = await fetchPage(session, holdPath);
  if (parseAlert($) || $(HOLD_FORM_SELECTOR).length === 0) return parseAlert($);
  const { action, fields } = parseForm($, HOLD_FORM_SELECTOR);
  return parseAlert((await fetchPage(session, new URL(action, url).href, fields)).$);
}

export async function placeHold(
  session: LibrarySession,
  request: { bookId: string; title: string; barcode: string },
): Promise<HoldResult> {
  const { state: account, refusal } = await confirmWrite({
    readState: () => fetchAccount(session),
    isApplied: ({ holds }) => findActiveHold(holds, request) !== undefined,
    async prepare() {
      const { items } = await fetchCopies(session, request.bookId);
      const holdPath = items.find(
        row => row.holdPath !== null && row.copy.barcode === request.barcode,
      )?.holdPath;
      return holdPath ? () => followHoldLink(session, holdPath) : UNEXPLAINED_REFUSAL;
    },
  });
  return { account, refusal };
}

export async function cancelHold(session: LibrarySession, holdId: string): Promise<HoldResult> {
  const { state: account, refusal } = await confirmWrite({
    readState: () => fetchAccount(session),
    isApplied: ({ holds }) => holds.every(hold => hold.id !== holdId),
    prepare({ holds }) {
      const actionId = holds.find(hold => hold.id === holdId)?.actionId;
      if (!actionId) return UNEXPLAINED_REFUSAL;
      // "ReserveCancer" is the vendor's spelling.
      return () => postListAction(session, 'ReserveCancer', 'id', [actionId]);
    },
  });
  return { account, refusal };
}
