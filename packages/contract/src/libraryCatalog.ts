import * as z from 'zod/mini';
import { defineCall } from './call';
import { errorCodeSchema } from './errors';
import { schoolDateSchema } from './schoolTime';

export const MAX_SEARCH_TEXT_LENGTH = 300;
export const MAX_ISBN_BATCH_SIZE = 16;
export const SEARCH_FIELDS = ['any', 'title', 'author', 'subject'] as const;
export type SearchField = (typeof SEARCH_FIELDS)[number];

export const bookIdSchema = z.string().check(z.regex(/^\w{1,32}$/));

const bookSummarySchema = z.object({
  id: bookIdSchema,
  title: z.string(),
  author: z.string(),
  publisher: z.string(),
  year: z.string(),
});
export type BookSummary = z.infer<typeof bookSummarySchema>;

const bookCopySchema = z.object({
  barcode: z.string(),
  location: z.string(),
  callNumber: z.string(),
  status: z.enum(['onShelf', 'onLoan', 'other']),
  /** The library's wording. */
  statusText: z.string(),
  dueDate: z.nullable(schoolDateSchema),
  canHold: z.boolean(),
});
export type BookCopy = z.infer<typeof bookCopySchema>;

const bookSchema = z.extend(bookSummarySchema, {
  isbn: z.string(),
  edition: z.string(),
  subjects: z.array(z.string()),
  copies: z.array(bookCopySchema),
  skippedRowCount: z.int(),
});
export type Book = z.infer<typeof bookSchema>;

const searchPageSchema = z.object({ books: z.array(bookSummarySchema), totalCount: z.int() });
export type SearchPage = z.infer<typeof searchPageSchema>;

export const searchCatalogCall = defineCall({
  name: 'searchCatalog',
  endpoint: 'shared',
  input: z.object({
    text: z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_SEARCH_TEXT_LENGTH)),
    field: z.enum(SEARCH_FIELDS),
    pageNumber: z.int().check(z.gte(1), z.lte(10_000)),
  }),
  output: searchPageSchema,
});

export const getBookCall = defineCall({
  name: 'getBook',
  endpoint: 'shared',
  input: z.object({ bookId: bookIdSchema }),
  output: bookSchema,
});

/** `book` is null if the catalog has no record of the ISBN. */
export const isbnLookupSchema = z.object({ book: z.nullable(bookSchema) });
export type IsbnLookup = z.infer<typeof isbnLookupSchema>;

/** The output is in the order of `isbns`. One failed lookup does not fail the others. */
export const lookUpIsbnsCall = defineCall({
  name: 'lookUpIsbns',
  endpoint: 'shared',
  input: z.object({
    isbns: z.array(z.string().check(z.regex(/^\d{13}$/))).check(z.maxLength(MAX_ISBN_BATCH_SIZE)),
  }),
  output: z.array(z.union([isbnLookupSchema, z.object({ errorCode: errorCodeSchema })])),
});
