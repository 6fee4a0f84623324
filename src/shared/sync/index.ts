// The student's own data: saved on the phone first, and synced between devices in the background.
export * from './cardLists';
export { listSyncedItems, type Replicas, type SyncedCollection } from './collection';
export * from './collections';
export * from './favourites';
export * from './localChanges';
export * from './savedItems';
export * from './useSyncedItems';
