import { getErrorCode, MINUTE_MS } from '@nextbell/contract';
import {
  searchCatalogCall,
  type SearchField,
  type SearchPage,
} from '@nextbell/contract/libraryCatalog';
import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { getQueryClient } from '@/shared/api/queryClient';
import type { QueryResult } from '@/shared/api/useCachedQuery';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

const RETENTION_MS = 10 * MINUTE_MS;

interface CatalogSearch extends QueryResult<SearchPage> {
  /** Null after the last page. */
  loadNextPage: (() => void) | null;
}

function getNextPageNumber(lastPage: SearchPage, pages: SearchPage[]): number | null {
  const loadedCount = pages.flatMap(page => page.books).length;
  return lastPage.books.length > 0 && loadedCount < lastPage.totalCount ? pages.length + 1 : null;
}

/** The pages loaded so far, kept in memory only. An empty `text` makes no request. */
export function useCatalogSearch(text: string, field: SearchField): CatalogSearch {
  const runtime = useRuntime();
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey: ['catalogSearch', field, text],
      queryFn: ({ pageParam }) =>
        runtime.api.call(searchCatalogCall, { text, field, pageNumber: pageParam }),
      initialPageParam: 1,
      getNextPageParam: getNextPageNumber,
      enabled: text !== '',
      staleTime: Infinity,
      gcTime: RETENTION_MS,
    },
    getQueryClient(runtime),
  );
  const pages = data?.pages ?? [];
  const books = uniqBy(
    pages.flatMap(page => page.books),
    book => book.id,
  );
  return {
    data: pages[0] ? { books, totalCount: pages[0].totalCount } : null,
    fetchedAt: null,
    errorCode: error && getErrorCode(error),
    isFetching,
    acceptEmptyResult: () => Promise.resolve(),
    loadNextPage: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : null,
  };
}
