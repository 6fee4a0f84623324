import type { SchoolDate } from '@nextbell/contract';
import type { Post } from '@nextbell/contract/boards';
import type { IconName } from '@/shared/design-system/Icon';
import type { Tone } from '@/shared/design-system/tokens';
import type { DestinationLink } from '@/shared/navigation/link';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import type { Schedule } from '@/shared/schedule/types';
import { createSearchIndex, searchIndex, type SearchFields } from '@/shared/search';

export const GROUP_IDS = [
  'features',
  'courses',
  'tasks',
  'notes',
  'teachers',
  'rooms',
  'news',
  'events',
  'places',
] as const;
export type GroupId = (typeof GROUP_IDS)[number];

export interface SearchResult {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  target: { link: DestinationLink } | { post: Post };
}

export interface ResultContext {
  schedule: Schedule;
  today: SchoolDate;
  query: string;
}

export interface SearchEntry {
  /** Unique within its group. */
  id: string;
  fields: SearchFields;
  /** Called only for the rows on screen, because formatting costs more than matching. */
  formatResult: (context: ResultContext) => SearchResult;
}

export type EntriesByGroup = Record<GroupId, readonly SearchEntry[]>;

export interface MatchGroup {
  id: GroupId;
  entries: SearchEntry[];
}

/** Memoized per entry, so that an edit re-indexes only the edited item. */
export const getEntryIndex = memoizeByKey((entry: SearchEntry) =>
  createSearchIndex([entry], ({ fields }) => fields),
);

const getGroupIndex = memoizeByKey((entries: readonly SearchEntry[]) =>
  entries.flatMap(getEntryIndex),
);

/** The groups that have a match, each with its best match first. */
export function searchGroups(entriesByGroup: EntriesByGroup, query: string): MatchGroup[] {
  return GROUP_IDS.map(id => ({
    id,
    entries: searchIndex(getGroupIndex(entriesByGroup[id]), query),
  })).filter(({ entries }) => entries.length > 0);
}
