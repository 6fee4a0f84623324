export { createSearchIndex, filterByQuery, searchIndex } from './searchIndex';
export type { SearchFields, SearchIndex } from './searchIndex';
export { createSearcher } from './searcher';
