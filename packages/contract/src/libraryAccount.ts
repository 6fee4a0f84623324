import * as z from 'zod/mini';
import { credentialsSchema } from './auth';
import { bookIdSchema } from './libraryCatalog';
import { defineLibraryCall, refusalSchema } from './librarySession';
import { schoolDateSchema } from './schoolTime';

const MAX_RENEWAL_BATCH_SIZE = 500;
const itemKeySchema = z.string().check(z.maxLength(2000));

const loanSchema = z.object({
  /** The copy's barcode, or a substitute if the list has no such column. */
  id: z.string(),
  bookId: z.nullable(bookIdSchema),
  title: z.string(),
  author: z.string(),
  location: z.string(),
  loanDate: z.nullable(schoolDateSchema),
  dueDate: schoolDateSchema,
  renewalCount: z.nullable(z.int()),
  /** Why the library does not offer a renewal. */
  renewalRefusal: refusalSchema,
});
export type Loan = z.infer<typeof loanSchema>;

const holdSchema = z.object({
  id: z.string(),
  bookId: z.nullable(bookIdSchema),
  title: z.string(),
  location: z.string(),
  state: z.enum(['waiting', 'ready', 'expired']),
  placedDate: z.nullable(schoolDateSchema),
  collectByDate: z.nullable(schoolDateSchema),
  canCancel: z.boolean(),
});
export type Hold = z.infer<typeof holdSchema>;

const libraryAccountSchema = z.object({
  loans: z.array(loanSchema),
  holds: z.array(holdSchema),
  /** In New Taiwan dollars. Null if the summary page does not state it. */
  feesDue: z.nullable(z.number()),
  skippedRowCount: z.int(),
});
export type LibraryAccount = z.infer<typeof libraryAccountSchema>;

const pastLoanSchema = z.object({
  bookId: z.nullable(bookIdSchema),
  title: z.string(),
  author: z.string(),
  loanDate: schoolDateSchema,
  returnDate: z.nullable(schoolDateSchema),
});
export type PastLoan = z.infer<typeof pastLoanSchema>;

export const getLibraryAccountCall = defineLibraryCall({
  name: 'getLibraryAccount',
  system: 'catalog',
  input: z.object({}),
  output: libraryAccountSchema,
});

export const getLoanHistoryCall = defineLibraryCall({
  name: 'getLoanHistory',
  system: 'catalog',
  input: z.object({}),
  output: z.object({ items: z.array(pastLoanSchema), skippedRowCount: z.int() }),
});

/** `dueDate` is the one the student saw. A loan that is already due later is not renewed again. */
const renewalRequestSchema = z.object({ id: itemKeySchema, dueDate: schoolDateSchema });
export type RenewalRequest = z.infer<typeof renewalRequestSchema>;

export const renewLoansCall = defineLibraryCall({
  name: 'renewLoans',
  system: 'catalog',
  isWrite: true,
  input: z.object({
    loans: z.array(renewalRequestSchema).check(z.minLength(1), z.maxLength(MAX_RENEWAL_BATCH_SIZE)),
  }),
  // `refusals` is in the order of `loans`.
  output: z.object({ account: libraryAccountSchema, refusals: z.array(refusalSchema) }),
});

const holdResultSchema = z.object({ account: libraryAccountSchema, refusal: refusalSchema });
export type HoldResult = z.infer<typeof holdResultSchema>;

export const placeHoldCall = defineLibraryCall({
  name: 'placeHold',
  system: 'catalog',
  isWrite: true,
  input: z.object({ bookId: bookIdSchema, title: itemKeySchema, barcode: itemKeySchema }),
  output: holdResultSchema,
});

export const cancelHoldCall = defineLibraryCall({
  name: 'cancelHold',
  system: 'catalog',
  isWrite: true,
  input: z.object({ holdId: itemKeySchema }),
  output: holdResultSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: credentialsSchema.shape.password,
});

/** A null `refusal` is no confirmation: only a login with `newPassword` confirms the change. */
export const changeLibraryPasswordCall = defineLibraryCall({
  name: 'changeLibraryPassword',
  system: 'catalog',
  isWrite: true,
  input: passwordChangeSchema,
  output: z.object({ refusal: refusalSchema }),
});

/** Compares titles if the hold list does not link to the record. */
export function findActiveHold(
  holds: readonly Hold[],
  book: { bookId: string; title: string },
): Hold | undefined {
  return holds.find(
    ({ state, bookId, title }) =>
      state !== 'expired' && (bookId === null ? title === book.title : bookId === book.bookId),
  );
}
