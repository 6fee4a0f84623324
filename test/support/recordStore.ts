import { RecordStore } from '@/shared/storage/RecordStore';

/** A new store for the student `a` on the device's storage, as after a relaunch. */
export function openStore({ storage, clock }) {
  const store = new RecordStore(storage, clock);
  store.setOwner('a');
  return store;
}
