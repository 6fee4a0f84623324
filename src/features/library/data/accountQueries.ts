import { HOUR_MS, MINUTE_MS } from '@nextbell/contract';
import { getLibraryAccountCall, getLoanHistoryCall } from '@nextbell/contract/libraryAccount';
import { defineLibraryQuery } from './libraryQuery';

export const libraryAccountQuery = defineLibraryQuery({
  key: 'libraryAccount',
  call: getLibraryAccountCall,
  input: {},
  staleTimeMs: 5 * MINUTE_MS,
});

/** Returned loans, the latest first. */
export const loanHistoryQuery = defineLibraryQuery({
  key: 'loanHistory',
  call: getLoanHistoryCall,
  input: {},
  staleTimeMs: HOUR_MS,
});
