export { PinnedRoutesCard } from './components/PinnedRoutesCard';
export { TransitCard } from './components/TransitCard';
export { TransitSummary } from './components/TransitSummary';
export { findDepartureMeeting } from './model/departure';
