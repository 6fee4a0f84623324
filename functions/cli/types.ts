import type { SisSession } from '../src/sis/session';

export interface SavedFile {
  path: string;
  body: Buffer;
  text: string;
}

export interface ReaderContext {
  /** Further files from the command line, for kinds that join several. */
  extraFiles: SavedFile[];
  warn: (message: string) => void;
}

/** Returns what the functions would produce from a saved response. */
export type Reader = (file: SavedFile, context: ReaderContext) => unknown;

/** Fetches one page without writing anything, and returns its number of items. */
export type PageCheck = (session: SisSession, termId: string) => Promise<number>;
