import { DAY_MS, type Timetable } from '@nextbell/contract';
import {
  getLookupTimetableCall,
  listLookupEntriesCall,
  type LookupEntry,
  type LookupKind,
} from '@nextbell/contract/lookups';
import { getCatalogUnitsQuery } from '@/features/offerings';
import { getClassTimetableQuery } from '@/features/schedule';
import { defineQuery, type Query } from '@/shared/api/query';
import { useCachedQuery, type QueryResult } from '@/shared/api/useCachedQuery';

export const TIMETABLE_KINDS = ['class', 'room', 'teacher'] as const;
export type TimetableKind = (typeof TIMETABLE_KINDS)[number];

function getEntriesQuery(termId: string, kind: LookupKind): Query<LookupEntry[]> {
  return defineQuery({
    key: `lookup/${termId}/${kind}`,
    call: listLookupEntriesCall,
    getInput: () => ({ termId, kind }),
    staleTimeMs: 7 * DAY_MS,
    isEmpty: entries => entries.length === 0,
  });
}

/** For `class` the entries are units, because the SIS lists classes per unit. */
export function useLookupEntries(termId: string, kind: TimetableKind): QueryResult<LookupEntry[]> {
  const results = {
    class: useCachedQuery(getCatalogUnitsQuery(termId), { isEnabled: kind === 'class' }),
    room: useCachedQuery(getEntriesQuery(termId, 'room'), { isEnabled: kind === 'room' }),
    teacher: useCachedQuery(getEntriesQuery(termId, 'teacher'), { isEnabled: kind === 'teacher' }),
  };
  return results[kind];
}

export function getLookupTimetableQuery(
  termId: string,
  kind: TimetableKind,
  id: string,
): Query<Timetable> {
  if (kind === 'class') return getClassTimetableQuery(termId, id);
  return defineQuery({
    key: `lookup/${termId}/${kind}/${id}`,
    call: getLookupTimetableCall,
    getInput: () => ({ termId, kind, id }),
    staleTimeMs: DAY_MS,
  });
}
