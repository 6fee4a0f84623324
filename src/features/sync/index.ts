export { SyncBanner } from './components/SyncBanner';
export { SyncSection } from './components/SyncSection';
