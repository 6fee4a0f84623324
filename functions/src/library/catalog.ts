import { AppError, MINUTE_MS } from '@nextbell/contract';
import { toIsbn10 } from '@nextbell/contract/isbn';
import type { Book, SearchField, SearchPage } from '@nextbell/contract/libraryCatalog';
import { createSharedCache } from '../http/sharedCache';
import type { ParsedTable } from '../parsing/table';
import { requireSetting, type Settings } from '../settings';
import {
  parseBookDescription,
  parseCopies,
  parseSearchResults,
  parseTotalCount,
  type CopyRow,
} from './catalogPages';
import { LibrarySession } from './session';
import { fetchPage, findBookId, type WebpacPage } from './webpacPage';

const FIELD_CODES = { any: 'FullText', title: 'TI', author: 'PN', subject: 'SU', isbn: 'ISBN' };

interface Search {
  text: string;
  field: SearchField | 'isbn';
  pageNumber: number;
}

const searchCache = createSharedCache<SearchPage>({ ttlMs: 60 * MINUTE_MS });
// Never stale: the phone would show an old shelf status with a new fetch time.
const bookCache = createSharedCache<Book>({ ttlMs: MINUTE_MS, allowStale: false });

/** A search with a single hit can go straight to the record. */
function parseSingleHit({ url, $ }: WebpacPage): SearchPage {
  const id = findBookId(url) ?? $('input[name="id"]').attr('value');
  if (!id) throw new AppError('page-unrecognized', 'The record page has no id');
  const { title, author, publisher, year } = parseBookDescription($);
  return { books: [{ id, title, author, publisher, year }], totalCount: 1 };
}

async function fetchSearchPage(settings: Settings, search: Search): Promise<SearchPage> {
  const session = new LibrarySession(settings, 'catalog');
  const query = new URLSearchParams({
    searchtype: 'simplesearch',
    search_field: FIELD_CODES[search.field],
    search_input: search.text,
    searchsymbol: 'hyLibCore.webpac.search.common_symbol',
    execodeHidden: 'true',
    execode: '',
    authoriz: '1',
    nowpage: String(search.pageNumber),
  });
  const framePage = await fetchPage(session, `bookSearchList.do?${query.toString()}`);
  if (framePage.$('td.mainconC h3').length > 0) return parseSingleHit(framePage);
  if (parseTotalCount(framePage.$) === 0) return { books: [], totalCount: 0 };

  const resultSetId = /resid=(\d+)/.exec(framePage.$.html())?.[1];
  if (!resultSetId) throw new AppError('page-unrecognized', 'The search page has no resid');
  query.set('resid', resultSetId);
  const page = parseSearchResults(
    (await fetchPage(session, `booksearch.do?${query.toString()}`)).$,
  );
  if (search.pageNumber === 1 && page.totalCount > 0 && page.books.length === 0) {
    throw new AppError('page-unrecognized', `None of the ${page.totalCount} hits is parsable`);
  }
  return page;
}

export async function fetchCopies(
  session: LibrarySession,
  bookId: string,
): Promise<ParsedTable<CopyRow>> {
  const { $ } = await fetchPage(session, 'maintain/HoldListForBookDetailAjax.do', { id: bookId });
  return parseCopies($);
}

async function fetchBook(settings: Settings, id: string): Promise<Book> {
  const session = new LibrarySession(settings, 'catalog');
  const description = parseBookDescription((await fetchPage(session, `bookDetail.do?id=${id}`)).$);
  const { items, skippedRowCount } = await fetchCopies(session, id);
  return { id, ...description, copies: items.map(row => row.copy), skippedRowCount };
}

function buildCacheKey(settings: Settings, request: unknown): string {
  return JSON.stringify([requireSetting(settings, 'LIBRARY_URL'), request]);
}

export function loadSearchPage(settings: Settings, search: Search): Promise<SearchPage> {
  const key = buildCacheKey(settings, search);
  return searchCache.get(settings, key, () => fetchSearchPage(settings, search));
}

export function loadBook(settings: Settings, bookId: string): Promise<Book> {
  const key = buildCacheKey(settings, bookId);
  return bookCache.get(settings, key, () => fetchBook(settings, bookId));
}

/** Also tries the 10-digit form, which is the only one in records from before 2007. */
export async function findBookByIsbn(settings: Settings, isbn: string): Promise<Book | null> {
  for (const text of [isbn, toIsbn10(isbn)].filter(form => form !== null)) {
    const [hit] = (await loadSearchPage(settings, { text, field: 'isbn', pageNumber: 1 })).books;
    if (hit) return loadBook(settings, hit.id);
  }
  return null;
}
