import type { Unsubscribe } from '@/device/types';
import type { CollectionName, Revision } from './collection';

/** An item's fields and its `Revision`. Unvalidated when it comes from the server. */
export type CloudDocument = object;

export interface CloudChanges {
  /** By item id. Null for a deleted document. */
  documents: ReadonlyMap<string, CloudDocument | null>;
  /** True if `documents` is the whole collection. */
  isComplete: boolean;
}

export interface CloudListener {
  /** Reports only what the server confirmed, never a cached state. */
  onChanges(changes: CloudChanges): void;
  /** The subscription resumes by itself, with the whole collection. */
  onDisconnect(): void;
  /** The subscription has ended. */
  onError(): void;
}

export type WriteResult = 'written' | 'refused';

/** One student's collection on the server. A method rejects if its outcome is unknown. */
export interface CloudCollection {
  subscribe(listener: CloudListener): Unsubscribe;
  get(id: string): Promise<CloudDocument | null>;
  /** The rules refuse a document that is invalid or older than the server's. */
  set(id: string, document: CloudDocument): Promise<WriteResult>;
  /** Also refused unless the server has `expectedRevision`. A null `document` deletes. */
  compareAndSet(
    id: string,
    expectedRevision: Revision | null,
    document: CloudDocument | null,
  ): Promise<WriteResult>;
  deleteAll(): Promise<void>;
}

export interface CloudStore {
  getCollection(uid: string, name: CollectionName): CloudCollection;
  setOnline(isOnline: boolean): Promise<void>;
}
