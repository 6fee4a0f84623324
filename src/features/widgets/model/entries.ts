import {
  addDays,
  listDates,
  toInstant,
  toSchoolDate,
  type DateRange,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import { t } from 'i18next';
import { URL_PREFIX, type WidgetEntry, type WidgetKind, type WidgetRow } from '@/device/timeline';
import { sortBy } from '@/shared/collections';
import { themes, type Tone } from '@/shared/design-system/tokens';
import { joinList } from '@/shared/i18n/format';
import { buildPath, type DestinationLink } from '@/shared/navigation/link';

const TIMELINE_DAY_COUNT = 14;
/** As many as the largest widget shows. */
export const MAX_ROW_COUNT = 7;

/** An exam or an open task. */
export interface TimelineItem extends Interval {
  id: string;
  title: string;
  detail: string;
  url: string;
}

export type EntryContent = Pick<WidgetEntry, 'title'> & Partial<Omit<WidgetEntry, 'start'>>;

export function buildUrl(link: DestinationLink): string {
  return URL_PREFIX + buildPath(link);
}

export function getTimelineRange(now: Instant): DateRange {
  const startDate = toSchoolDate(now);
  return { startDate, endDate: addDays(startDate, TIMELINE_DAY_COUNT) };
}

export function getRowColors(tone: Tone): Pick<WidgetRow, 'lightColor' | 'darkColor'> {
  return { lightColor: themes.light.tones[tone].ink, darkColor: themes.dark.tones[tone].ink };
}

export function createEntry(kind: WidgetKind, start: Instant, content: EntryContent): WidgetEntry {
  const { heading = t(`widgets.kinds.${kind}`), value = '', title, detail = '' } = content;
  return {
    start,
    heading,
    value,
    title,
    detail,
    summary: content.summary ?? joinList([heading, value, title, detail].filter(Boolean)),
    url: content.url ?? buildUrl({ id: kind === 'nextClass' ? 'today' : kind }),
    rows: content.rows ?? [],
  };
}

/** One entry for `now`, for each midnight, and for each of `boundaries` in the timeline's range. */
export function buildEntries(
  kind: WidgetKind,
  now: Instant,
  boundaries: readonly Instant[],
  getContent: (instant: Instant) => EntryContent,
): WidgetEntry[] {
  const range = getTimelineRange(now);
  const expiresAt = toInstant(addDays(range.endDate, 1));
  const midnights = listDates(range).map(date => toInstant(date));
  const starts = [...new Set([now, ...midnights, ...boundaries])].filter(
    start => start >= now && start < expiresAt,
  );
  return [
    ...sortBy(starts, start => start).map(start => createEntry(kind, start, getContent(start))),
    createEntry(kind, expiresAt, { title: t('widgets.needsUpdate') }),
  ];
}
