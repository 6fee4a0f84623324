export { LibraryState } from './components/LibraryState';
export { LibraryStatusRow } from './components/LibraryStatusRow';
export { LibraryWriteSheet } from './components/LibraryWriteSheet';
export { TextbookHoldings } from './components/TextbookHoldings';
export { libraryAccountQuery, loanHistoryQuery } from './data/accountQueries';
export { libraryContribution } from './data/contribution';
export { defineLibraryQuery, refreshQuietly, writeAndCacheList } from './data/libraryQuery';
export { useLibraryCalendar } from './data/useLibraryCalendar';
export { getLibraryDay, getLibraryStatus, type LibraryCalendar } from './model/openingHours';
