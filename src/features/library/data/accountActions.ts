import { AppError, getErrorCode } from '@nextbell/contract';
import {
  cancelHoldCall,
  changeLibraryPasswordCall,
  placeHoldCall,
  renewLoansCall,
  type LibraryAccount,
  type Loan,
} from '@nextbell/contract/libraryAccount';
import type { BookSummary } from '@nextbell/contract/libraryCatalog';
import type { LibraryCall, Refusal } from '@nextbell/contract/librarySession';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { libraryAccountQuery } from './accountQueries';
import { getLibraryClient } from './LibraryClient';
import { writeAndCacheList } from './libraryQuery';

export interface RenewalResult {
  /** As the library lists it after the renewal. */
  loan: Loan;
  refusal: Refusal;
}

function writeAccount<Input, Output extends { account: LibraryAccount }>(
  runtime: Runtime,
  call: LibraryCall<Input, Output>,
  input: NoInfer<Input>,
): Promise<Output> {
  return writeAndCacheList(runtime, {
    call,
    input,
    listQuery: libraryAccountQuery,
    selectList: output => output.account,
  });
}

export async function renewLoans(runtime: Runtime, loans: Loan[]): Promise<RenewalResult[]> {
  const { account, refusals } = await writeAccount(runtime, renewLoansCall, {
    loans: loans.map(({ id, dueDate }) => ({ id, dueDate })),
  });
  return loans.map((loan, index) => ({
    loan: account.loans.find(({ id }) => id === loan.id) ?? loan,
    refusal: refusals[index] ?? null,
  }));
}

export async function placeHold(
  runtime: Runtime,
  { id: bookId, title }: BookSummary,
  barcode: string,
): Promise<Refusal> {
  return (await writeAccount(runtime, placeHoldCall, { bookId, title, barcode })).refusal;
}

export async function cancelHold(runtime: Runtime, holdId: string): Promise<Refusal> {
  return (await writeAccount(runtime, cancelHoldCall, { holdId })).refusal;
}

/** The keychain changes only after the library has accepted a login with `newPassword`. */
export async function changeLibraryPassword(
  runtime: Runtime,
  passwords: { currentPassword: string; newPassword: string },
): Promise<Refusal> {
  const client = getLibraryClient(runtime);
  // The student may not have connected the account yet.
  await client.logIn('catalog', passwords.currentPassword);
  const reply = await client.write(changeLibraryPasswordCall, passwords).catch((error: unknown) => {
    if (getErrorCode(error) !== 'result-unknown') throw error;
    return null;
  });
  if (reply?.refusal) return reply.refusal;

  try {
    await client.logIn('catalog', passwords.newPassword);
    return null;
  } catch (error) {
    if (reply && getErrorCode(error) === 'library-invalid-credentials') return { reason: '' };
    throw new AppError('result-unknown', 'The login with newPassword did not succeed');
  }
}
