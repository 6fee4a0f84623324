import { AppError, MINUTE_MS } from '@nextbell/contract';
import {
  getBookCall,
  isbnLookupSchema,
  lookUpIsbnsCall,
  MAX_ISBN_BATCH_SIZE,
  type Book,
  type IsbnLookup,
} from '@nextbell/contract/libraryCatalog';
import DataLoader from 'dataloader';
import { defineQuery, defineQueryRecord, type Query } from '@/shared/api/query';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';

const BATCH_WINDOW_MS = 30;

/** Combines the lookups of all textbooks on a screen into one call. */
const getIsbnLoader = memoizeByKey(
  ({ api }: Runtime) =>
    new DataLoader<string, IsbnLookup>(
      async isbns =>
        (await api.call(lookUpIsbnsCall, { isbns: [...isbns] })).map(result =>
          'errorCode' in result ? new AppError(result.errorCode, 'The ISBN lookup failed') : result,
        ),
      {
        cache: false,
        maxBatchSize: MAX_ISBN_BATCH_SIZE,
        batchScheduleFn: dispatchBatch => setTimeout(dispatchBatch, BATCH_WINDOW_MS),
      },
    ),
);

/** `isbn` has 13 digits. */
export function getIsbnLookupQuery(isbn: string): Query<IsbnLookup> {
  return {
    record: defineQueryRecord(`isbnLookup/${isbn}`, isbnLookupSchema),
    staleTimeMs: 10 * MINUTE_MS,
    fetch: runtime => getIsbnLoader(runtime).load(isbn),
  };
}

export function getBookQuery(bookId: string): Query<Book> {
  return defineQuery({
    key: `book/${bookId}`,
    call: getBookCall,
    getInput: () => ({ bookId }),
    staleTimeMs: MINUTE_MS,
  });
}
