import { parseHolds, parseLoanHistory, parseLoans } from '../src/library/accountPages';
import { loadBook, loadSearchPage } from '../src/library/catalog';
import { parseBookDescription, parseCopies, parseSearchResults } from '../src/library/catalogPages';
import { prepareLogin } from '../src/library/login';
import { parseHtml } from '../src/parsing/html';
import type { PageCheck, Reader } from './types';

const COMMON_SEARCH = { text: '程式', field: 'any', pageNumber: 1 } as const;

export const libraryReaders: Record<string, Reader> = {
  'library-search': file => parseSearchResults(parseHtml(file.text)),
  'library-record': file => parseBookDescription(parseHtml(file.text)),
  'library-copies': file => parseCopies(parseHtml(file.text)),
  'library-loans': file => parseLoans(parseHtml(file.text)),
  'library-holds': file => parseHolds(parseHtml(file.text)),
  'library-history': file => parseLoanHistory(parseHtml(file.text)),
};

// No check logs in: trying the SIS password at the library could lock the library account.
export const libraryChecks: Record<string, PageCheck> = {
  'library-search': async ({ settings }) =>
    (await loadSearchPage(settings, COMMON_SEARCH)).books.length,
  async 'library-record'({ settings }) {
    const [hit] = (await loadSearchPage(settings, COMMON_SEARCH)).books;
    return hit ? (await loadBook(settings, hit.id)).copies.length : 0;
  },
  'library-login-form': ({ settings }) => prepareLogin(settings, 'catalog').then(() => 1),
  'booking-login-form': ({ settings }) => prepareLogin(settings, 'booking').then(() => 1),
};
