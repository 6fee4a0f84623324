export type LibraryData = object;

export const libraryData: LibraryData = {};
