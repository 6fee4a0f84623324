import {
  isPending,
  isSameRevision,
  MAX_ID_LENGTH,
  type Replica,
  type Revision,
  type SyncedCollection,
  type SyncedItem,
} from './collection';

/** One revision of an item. */
export interface Version {
  item: SyncedItem;
  revision: Revision;
}

/** The replicas to store, by id. Null removes one. */
export type ReplicaUpdates = [id: string, replica: Replica<SyncedItem> | null][];

export function isLaterRevision(revision: Revision, other: Revision | null): boolean {
  if (!other) return true;
  return revision.updatedAt === other.updatedAt
    ? revision.deviceId > other.deviceId
    : revision.updatedAt > other.updatedAt;
}

function listConflictCopies(
  collection: SyncedCollection,
  local: Version,
  remote: Version,
): ReplicaUpdates {
  const { deviceId } = local.revision;
  // The server has this device's own earlier change, whose acknowledgement was lost.
  if (remote.revision.deviceId === deviceId) return [];
  const [loser, winner] = isLaterRevision(remote.revision, local.revision)
    ? [local, remote]
    : [remote, local];
  const copy = collection.createConflictCopy?.(loser.item, winner.item);
  if (!copy) return [];

  const { updatedAt } = loser.revision;
  // Derived from the losing revision, so that two devices make the same copy.
  const id = `${copy.id}~${loser.revision.deviceId}~${updatedAt}`.slice(-MAX_ID_LENGTH);
  return [[id, { item: { ...copy, id }, revision: { updatedAt, deviceId }, serverRevision: null }]];
}

/** Merges the server's current version of `id`, or null if it has none, into this phone's replica. */
export function mergeServerVersion(
  collection: SyncedCollection,
  id: string,
  local: Replica<SyncedItem> | undefined,
  remote: Version | null,
): ReplicaUpdates {
  const serverRevision = remote?.revision ?? null;
  if (isSameRevision(serverRevision, local?.serverRevision ?? null)) return [];

  const serverReplica = remote && { ...remote, serverRevision };
  if (!local || !isPending(local)) return [[id, serverReplica]];
  // A deletion on the server carries no time, so an unsent edit outranks it.
  if (!remote) return [[id, { ...local, serverRevision }]];

  const { item, revision } = local;
  return [
    [id, isLaterRevision(remote.revision, revision) ? serverReplica : { ...local, serverRevision }],
    ...(item ? listConflictCopies(collection, { item, revision }, remote) : []),
  ];
}

/** Records that the server accepted `sent`. `current` differs from it after a change meanwhile. */
export function acknowledgeWrite(
  id: string,
  sent: Replica<SyncedItem>,
  current: Replica<SyncedItem> | undefined,
): ReplicaUpdates {
  // The listener has already reported this revision or a later one.
  if (!current || !isLaterRevision(sent.revision, current.serverRevision)) return [];
  if (!sent.item && !current.item) return [[id, null]];
  return [[id, { ...current, serverRevision: sent.item && sent.revision }]];
}
