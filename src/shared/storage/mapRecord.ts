import type { Instant } from '@nextbell/contract';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import { decodeRecord, encodeRecord, type RecordDefinition, type RecordEntry } from './record';

export type MapRecordDefinition<Member> = RecordDefinition<ReadonlyMap<string, Member>>;
type Members = ReadonlyMap<string, unknown>;

/**
 * Declares a map with one storage key per member, so that an update writes only the members whose
 * identity changed and no stored value grows with the size of the map.
 */
export function defineMapRecord<Member>(options: {
  key: string;
  version: number;
  memberSchema: z.ZodMiniType<Member>;
}): MapRecordDefinition<Member> {
  return {
    ...options,
    schema: z.map(z.string(), options.memberSchema),
    initialValue: new Map(),
  };
}

/** One map record in storage. Its members are stored under `<key>/<id>`. */
export interface MapLocation {
  storage: AsyncStorage;
  key: string;
  version: number;
  memberSchema: z.ZodMiniType;
}

/** An invalid member is omitted, and its text is copied to `<key>.invalid/<id>`. */
export async function readMap({
  storage,
  key,
  version,
  memberSchema,
}: MapLocation): Promise<RecordEntry<Members>> {
  const prefix = `${key}/`;
  const memberKeys = (await storage.getAllKeys()).filter(other => other.startsWith(prefix));
  const textByKey = memberKeys.length > 0 ? await storage.getMany(memberKeys) : {};
  const memberDefinition = { key, version, schema: memberSchema, initialValue: null };
  const members = new Map<string, unknown>();

  for (const [memberKey, text] of Object.entries(textByKey)) {
    const id = memberKey.slice(prefix.length);
    const { status, value } = decodeRecord(memberDefinition, text);
    if (status === 'valid') members.set(id, value);
    // A failed backup, e.g. on a full disk, must not hide the valid members.
    else await storage.setItem(`${key}.invalid/${id}`, text ?? '').catch(() => undefined);
  }
  return { value: members, savedAt: null, status: 'valid' };
}

/** Validates the changed members, and returns the function that writes the difference. */
export function prepareMapWrite(
  { storage, key, version, memberSchema }: MapLocation,
  previous: Members,
  next: Members,
  savedAt: Instant | null,
): () => Promise<void> {
  const textByKey: Record<string, string> = {};
  for (const [id, member] of next) {
    if (member === previous.get(id)) continue;
    const value = memberSchema.parse(member);
    textByKey[`${key}/${id}`] = encodeRecord({ version }, { savedAt, value });
  }
  const removedKeys = [...previous.keys()].filter(id => !next.has(id)).map(id => `${key}/${id}`);

  return async () => {
    if (Object.keys(textByKey).length > 0) await storage.setMany(textByKey);
    if (removedKeys.length > 0) await storage.removeMany(removedKeys);
  };
}
