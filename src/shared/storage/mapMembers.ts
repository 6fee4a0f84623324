import type { MapRecordDefinition } from './mapRecord';
import type { RecordStore } from './RecordStore';

/** Adds `member` to a map record under its `id`, or replaces it. */
export function setMember<Member extends { id: string }>(
  records: RecordStore,
  definition: MapRecordDefinition<Member>,
  member: NoInfer<Member>,
): Promise<void> {
  return records.update(definition, members => new Map(members).set(member.id, member));
}

export function removeMember<Member>(
  records: RecordStore,
  definition: MapRecordDefinition<Member>,
  id: string,
): Promise<void> {
  return records.update(definition, members => new Map([...members].filter(([key]) => key !== id)));
}
