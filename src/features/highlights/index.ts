export { HighlightsCard } from './components/HighlightsCard';
export { dismissedItemIdsRecord } from './data/dismissedItems';
