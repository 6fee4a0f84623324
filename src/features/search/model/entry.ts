import type { SchoolDate } from '@nextbell/contract';
import type { Post } from '@nextbell/contract/boards';
import type { IconName } from '@/shared/design-system/Icon';
import type { Tone } from '@/shared/design-system/tokens';
import type { DestinationLink } from '@/shared/navigation/link';
import type { Schedule } from '@/shared/schedule/types';
import { createSearcher, type SearchFields } from '@/shared/search';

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
  /** `title` has the school's own words, which may be machine-translated. */
  isTranslatable?: boolean;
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
  entries: readonly SearchEntry[];
}

export const entrySearcher = createSearcher((entry: SearchEntry) => entry.fields);

/** The best match comes first. Null if nothing matches. */
export function searchGroup(
  entriesByGroup: EntriesByGroup,
  id: GroupId,
  query: string,
): MatchGroup | null {
  const entries = entrySearcher.search(entriesByGroup[id], query);
  return entries.length > 0 ? { id, entries } : null;
}

export function findFirstGroup(entriesByGroup: EntriesByGroup, query: string): MatchGroup | null {
  for (const id of GROUP_IDS) {
    const group = searchGroup(entriesByGroup, id, query);
    if (group) return group;
  }
  return null;
}
