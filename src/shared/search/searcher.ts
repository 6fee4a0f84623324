import { memoizeByKey } from '../runtime/memoizeByKey';
import { createSearchIndex, searchIndex, type SearchFields } from './searchIndex';

export interface Searcher<Item> {
  /** Indexes `item` ahead of the first search. */
  indexItem: (item: Item) => unknown;
  /** The best match comes first. A blank query returns `items`, and indexes nothing. */
  search: (items: readonly Item[], query: string) => readonly Item[];
}

/** Keeps an index per item and per list, so that a change re-indexes only the new items. */
export function createSearcher<Item extends object>(
  getFields: (item: Item) => SearchFields,
): Searcher<Item> {
  const indexItem = memoizeByKey((item: Item) => createSearchIndex([item], getFields));
  const indexItems = memoizeByKey((items: readonly Item[]) => items.flatMap(indexItem));
  return {
    indexItem,
    search: (items, query) => (query.trim() === '' ? items : searchIndex(indexItems(items), query)),
  };
}
