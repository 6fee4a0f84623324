import { AppError } from '@nextbell/contract';
import { createSerialQueue } from '../runtime/serialQueue';
import type { RecordStore } from '../storage/RecordStore';
import type { CloudChanges, CloudCollection, CloudDocument } from './cloud';
import {
  isPending,
  isSameRevision,
  revisionSchema,
  type Replica,
  type Replicas,
  type Revision,
  type SyncedCollection,
  type SyncedItem,
} from './collection';
import {
  acknowledgeWrite,
  isLaterRevision,
  mergeServerVersion,
  type ReplicaUpdates,
  type Version,
} from './merge';

function getServerRevision(replicas: Replicas<SyncedItem>, id: string): Revision | null {
  return replicas.get(id)?.serverRevision ?? null;
}

/** Moves one collection's changes between the phone and the server. It has no timers. */
export class CollectionSync {
  /** Documents that the listener reported as deleted or older. The listener can lag behind a write. */
  private readonly unverifiedIds = new Set<string>();
  /** By identity, so that the next edit of a refused item is sent again. */
  private readonly refusedReplicas = new Set<Replica<SyncedItem>>();
  private readonly enqueueFlush = createSerialQueue();

  constructor(
    private readonly records: RecordStore,
    private readonly collection: SyncedCollection,
    private readonly cloud: CloudCollection,
    /** False once the student has signed out. */
    private readonly isActive: () => boolean,
  ) {}

  receiveChanges({ documents, isComplete }: CloudChanges): Promise<void> {
    return this.updateReplicas(replicas => {
      const ids = new Set([...documents.keys(), ...(isComplete ? replicas.keys() : [])]);
      return [...ids].flatMap(id => {
        const remote = this.parseDocument(documents.get(id) ?? null);
        if (remote === 'invalid') return [];
        const knownRevision = getServerRevision(replicas, id);
        if (remote && isLaterRevision(remote.revision, knownRevision))
          return mergeServerVersion(this.collection, id, replicas.get(id), remote);
        if (!remote || !isSameRevision(remote.revision, knownRevision)) this.unverifiedIds.add(id);
        return [];
      });
    });
  }

  /** Sends the outbox. Rejects if the connection fails; calling it again continues. */
  flush(): Promise<void> {
    return this.enqueueFlush(async () => {
      await this.records.load(this.collection.record);
      while (this.isActive()) {
        const [unverifiedId] = this.unverifiedIds;
        const pending = [...this.getReplicas()].find(
          ([, replica]) => isPending(replica) && !this.refusedReplicas.has(replica),
        );
        if (pending) await this.sendReplica(...pending);
        else if (unverifiedId !== undefined) await this.fetchDocument(unverifiedId);
        else return;
      }
    });
  }

  countRefused(): number {
    return [...this.getReplicas().values()].filter(replica => this.refusedReplicas.has(replica))
      .length;
  }

  /** Lets the next `flush` send the refused changes again. */
  clearRefusals(): void {
    this.refusedReplicas.clear();
  }

  private async sendReplica(id: string, replica: Replica<SyncedItem>): Promise<void> {
    const document = replica.item && { ...replica.item, ...replica.revision };
    // A deletion must not remove a later edit, and a conflict copy needs the version it replaces.
    const result =
      document && !this.collection.createConflictCopy
        ? await this.cloud.set(id, document)
        : await this.cloud.compareAndSet(id, replica.serverRevision, document);

    if (result === 'written') {
      await this.updateReplicas(replicas => {
        const updates = acknowledgeWrite(id, replica, replicas.get(id));
        // An earlier revision that was reported meanwhile can still be current, after a deletion.
        const hasConcurrentChange = !isSameRevision(
          getServerRevision(replicas, id),
          replica.serverRevision,
        );
        if (updates.length > 0 && hasConcurrentChange) this.unverifiedIds.add(id);
        return updates;
      });
      return;
    }
    await this.fetchDocument(id);
    // No other revision explains the refusal, so the rules do not accept this content.
    if (this.getReplicas().get(id) === replica) this.refusedReplicas.add(replica);
  }

  private async fetchDocument(id: string): Promise<void> {
    const knownRevision = getServerRevision(this.getReplicas(), id);
    this.unverifiedIds.delete(id);
    try {
      const remote = this.parseDocument(await this.cloud.get(id));
      if (remote === 'invalid') return;
      await this.updateReplicas(replicas => {
        if (isSameRevision(getServerRevision(replicas, id), knownRevision))
          return mergeServerVersion(this.collection, id, replicas.get(id), remote);
        // The listener reported a revision during the read, and either could be the later one.
        this.unverifiedIds.add(id);
        return [];
      });
    } catch (error) {
      this.unverifiedIds.add(id);
      throw error;
    }
  }

  /** An invalid document, e.g. from a later release, is left alone on both sides. */
  private parseDocument(document: CloudDocument | null): Version | null | 'invalid' {
    if (!document) return null;
    const item = this.collection.itemSchema.safeParse(document).data;
    const revision = revisionSchema.safeParse(document).data;
    return item && revision ? { item, revision } : 'invalid';
  }

  private getReplicas(): Replicas<SyncedItem> {
    return this.records.get(this.collection.record);
  }

  private async updateReplicas(
    listUpdates: (replicas: Replicas<SyncedItem>) => ReplicaUpdates,
  ): Promise<void> {
    if (!this.isActive()) throw new AppError('unauthenticated', 'The sync session has ended');
    await this.records.update(this.collection.record, replicas => {
      const updates = listUpdates(replicas);
      if (updates.length === 0) return replicas;
      const nextReplicas = new Map(replicas);
      for (const [id, replica] of updates) {
        if (replica) nextReplicas.set(id, replica);
        else nextReplicas.delete(id);
      }
      return nextReplicas;
    });
  }
}
