import { uniqBy } from 'es-toolkit/array';
import * as z from 'zod/mini';
import { defineRecord } from '@/shared/storage/record';

export const MAX_RECENT_SEARCH_COUNT = 6;
const MAX_QUERY_LENGTH = 100;

export const recentSearchesRecord = defineRecord({
  key: 'recentSearches',
  version: 1,
  schema: z.array(z.string()),
  initialValue: [],
});

/** Newest first. A blank query, or one above `MAX_QUERY_LENGTH`, is not remembered. */
export function addRecentSearch(recentSearches: string[], query: string): string[] {
  const normalizedQuery = query.trim().replace(/\s+/g, ' ');
  if (normalizedQuery === '' || normalizedQuery.length > MAX_QUERY_LENGTH) return recentSearches;
  const queries = uniqBy([normalizedQuery, ...recentSearches], text => text.toLowerCase());
  return queries.slice(0, MAX_RECENT_SEARCH_COUNT);
}
