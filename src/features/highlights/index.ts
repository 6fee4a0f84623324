export { HighlightsCard } from './components/HighlightsCard';
export { datedItemSource, dismissedItemIdsRecord } from './data/datedItems';
