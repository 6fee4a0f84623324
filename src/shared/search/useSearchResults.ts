import { useMemo } from 'react';
import { useBackgroundBatches } from '../runtime/useBackgroundBatches';
import type { Searcher } from './searcher';

/** Indexes `items` in the background. `searcher` and `items` must keep their identity. */
export function useSearchResults<Item>(
  searcher: Searcher<Item>,
  items: readonly Item[],
  query: string,
): readonly Item[] {
  useBackgroundBatches(items, searcher.indexItem);
  return useMemo(() => searcher.search(items, query), [searcher, items, query]);
}
