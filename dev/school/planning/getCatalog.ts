import { basename } from 'node:path';
import { defineStateSlice, type SchoolState } from '../state';
import type { MockCatalog } from './catalog';
import { generateCatalog } from './generateCatalog';
import { readTermDirectory } from './termDirectory';

/** `termDirectory` holds a crawled term, and replaces the generated term that it is named after. */
export const getCatalogConfig = defineStateSlice(() => ({
  termDirectory: process.env.SCHOOL_TERM_DIRECTORY ?? '',
}));

const catalogBySource = new Map<string, MockCatalog>();

export function getCatalog(state: SchoolState, termId: string): MockCatalog {
  const { termDirectory } = getCatalogConfig(state);
  const isFromDirectory = termDirectory !== '' && basename(termDirectory) === termId;
  const source = isFromDirectory ? termDirectory : termId;
  const catalog =
    catalogBySource.get(source) ??
    (isFromDirectory ? readTermDirectory(termDirectory) : generateCatalog(termId));
  catalogBySource.set(source, catalog);
  return catalog;
}
