import { useMemo } from 'react';
import { useHasPainted } from '../runtime/useHasPainted';
import { createSearchIndex, searchIndex, type SearchFields } from './searchIndex';

/** Indexes `items` after the first frame. `items` and `getFields` must keep their identity. */
export function useSearchResults<Item>(
  items: readonly Item[],
  query: string,
  getFields: (item: Item) => SearchFields,
): readonly Item[] {
  const hasQuery = query.trim() !== '';
  const needsIndex = useHasPainted() || hasQuery;
  const index = useMemo(
    () => createSearchIndex(needsIndex ? items : [], getFields),
    [needsIndex, items, getFields],
  );
  return useMemo(
    () => (hasQuery ? searchIndex(index, query) : items),
    [hasQuery, index, items, query],
  );
}
