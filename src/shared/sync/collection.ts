import { instantSchema } from '@nextbell/contract';
import * as z from 'zod/mini';
import { memoizeByKey } from '../runtime/memoizeByKey';
import { defineMapRecord, type MapRecordDefinition } from '../storage/mapRecord';

export const MAX_ID_LENGTH = 400;

export type CollectionName =
  'cards' | 'exams' | 'favourites' | 'notes' | 'savedItems' | 'tasks' | 'trialCourses';

export interface SyncedItem {
  id: string;
}

/** Identifies one change. The later `updatedAt` wins, and `deviceId` breaks ties. */
export const revisionSchema = z.object({ updatedAt: instantSchema, deviceId: z.string() });
export type Revision = z.infer<typeof revisionSchema>;

/** This phone's copy of one document. The pending replicas are the outbox. */
export interface Replica<Item> {
  /** Null for a deletion that the server has not acknowledged. */
  item: Item | null;
  revision: Revision;
  /** The revision last seen on the server, or null if the document was not there. */
  serverRevision: Revision | null;
}

export type Replicas<Item> = ReadonlyMap<string, Replica<Item>>;

export interface SyncedCollection<Item extends SyncedItem = SyncedItem> {
  name: CollectionName;
  itemSchema: z.ZodMiniType<Item>;
  /** Name it in an `ItemSource`, and pass its value to `listSyncedItems`. */
  record: MapRecordDefinition<Replica<Item>>;
  /** Returns what to keep of an item that lost to a concurrent edit, or null to discard it. */
  createConflictCopy?(loser: Item, winner: Item): Item | null;
}

export function defineCollection<Item extends SyncedItem>(
  options: Omit<SyncedCollection<Item>, 'record'>,
): SyncedCollection<Item> {
  const memberSchema = z.object({
    item: z.nullable(options.itemSchema),
    revision: revisionSchema,
    serverRevision: z.nullable(revisionSchema),
  });
  return {
    ...options,
    record: defineMapRecord<Replica<Item>>({
      key: `synced/${options.name}`,
      version: 1,
      memberSchema,
    }),
  };
}

export function isSameRevision(first: Revision | null, second: Revision | null): boolean {
  return first?.updatedAt === second?.updatedAt && first?.deviceId === second?.deviceId;
}

export function isPending({ revision, serverRevision }: Replica<unknown>): boolean {
  return !isSameRevision(revision, serverRevision);
}

const getItemList = memoizeByKey((replicas: Replicas<unknown>) =>
  [...replicas.values()].map(replica => replica.item).filter(item => item !== null),
);

/** In no particular order. The result keeps its identity until `replicas` changes. */
export function listSyncedItems<Item>(replicas: Replicas<Item>): readonly Item[] {
  return getItemList(replicas) as Item[];
}
