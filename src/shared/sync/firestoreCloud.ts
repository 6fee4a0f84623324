import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  initializeFirestore,
  onSnapshot,
  runTransaction,
  setDoc,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import type { Unsubscribe } from '@/device/types';
import { memoizeByKey } from '../runtime/memoizeByKey';
import type { CloudCollection, CloudListener, CloudStore, WriteResult } from './cloud';
import { isSameRevision, revisionSchema } from './collection';

/** A slash would start a subcollection. Other characters stay, because an id has at most 1,500 bytes. */
function toDocumentId(itemId: string): string {
  return itemId.replace(/[%/]/g, encodeURIComponent);
}

function toItemId(documentId: string): string {
  return documentId.replace(/%2[5F]/g, decodeURIComponent);
}

function catchRefusal(error: unknown): WriteResult {
  const { code } = error as FirestoreError;
  if (code === 'permission-denied' || code === 'invalid-argument') return 'refused';
  throw error;
}

function subscribeToCollection(
  reference: CollectionReference,
  listener: CloudListener,
): Unsubscribe {
  let isComplete = true;
  // Accumulates over the snapshots that are skipped because they hold unacknowledged writes.
  const changedIds = new Set<string>();

  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    snapshot => {
      if (snapshot.metadata.fromCache) {
        isComplete = true;
        listener.onDisconnect();
        return;
      }
      for (const change of snapshot.docChanges()) changedIds.add(change.doc.id);
      if (snapshot.metadata.hasPendingWrites) return;

      const documentById = new Map(snapshot.docs.map(document => [document.id, document]));
      const ids = isComplete ? [...documentById.keys()] : [...changedIds];
      listener.onChanges({
        documents: new Map(ids.map(id => [toItemId(id), documentById.get(id)?.data() ?? null])),
        isComplete,
      });
      changedIds.clear();
      isComplete = false;
    },
    () => listener.onError(),
  );
}

export function createCloudCollection(reference: CollectionReference): CloudCollection {
  const { firestore } = reference;
  const getReference = (id: string): DocumentReference => doc(reference, toDocumentId(id));

  return {
    subscribe: listener => subscribeToCollection(reference, listener),

    // `getDocFromServer` would answer from the listener's state, which can lag behind a write.
    get: id =>
      runTransaction(
        firestore,
        async transaction => (await transaction.get(getReference(id))).data() ?? null,
      ),

    async set(id, document) {
      try {
        await setDoc(getReference(id), document);
        return 'written';
      } catch (error) {
        return catchRefusal(error);
      }
    },

    compareAndSet: (id, expectedRevision, document) =>
      runTransaction(firestore, async (transaction): Promise<WriteResult> => {
        const current = await transaction.get(getReference(id));
        const revision = revisionSchema.safeParse(current.data()).data ?? null;
        if (!isSameRevision(revision, expectedRevision)) return 'refused';
        if (document) transaction.set(current.ref, document);
        else transaction.delete(current.ref);
        return 'written';
      }).catch(catchRefusal),

    async deleteAll() {
      const { docs } = await getDocsFromServer(reference);
      await Promise.all(docs.map(({ ref }) => deleteDoc(ref)));
    },
  };
}

function createCloudStore(firestore: Firestore): CloudStore {
  let isNetworkEnabled = true;
  return {
    getCollection: (uid, name) => createCloudCollection(collection(firestore, 'users', uid, name)),
    // On React Native the SDK cannot observe connectivity, and would back off for up to a minute.
    async setOnline(isOnline) {
      if (isOnline === isNetworkEnabled) return;
      isNetworkEnabled = isOnline;
      await (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
    },
  };
}

export const getFirestoreCloud = memoizeByKey((app: FirebaseApp) =>
  createCloudStore(initializeFirestore(app, { ignoreUndefinedProperties: true })),
);
