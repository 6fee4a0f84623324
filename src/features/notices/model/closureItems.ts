import { addDays, toInstant, type SchoolDate } from '@nextbell/contract';
import type { ClosureAlert } from '@nextbell/contract/closures';
import { t } from 'i18next';
import { sortBy } from '@/shared/collections';
import { formatTimestamp, localizeText } from '@/shared/i18n/format';
import { listUpcomingClosures } from '@/shared/schedule/closures';
import type { DatedItem } from '@/shared/schedule/datedItem';
import type { Schedule } from '@/shared/schedule/types';

export function listClosureItems(
  schedule: Schedule,
  alerts: ClosureAlert[],
  today: SchoolDate,
): DatedItem[] {
  const fields = {
    kind: 'closure',
    url: schedule.campusData.links.closures,
    leadDays: 7,
    icon: 'thunderstorm-outline',
  } as const;
  const formatSource = (announcedAt: number | null): string =>
    announcedAt === null
      ? t('notices.source.calendar')
      : t('notices.source.city', { time: formatTimestamp(announcedAt, today) });

  const closureItems = listUpcomingClosures(schedule.closures, toInstant(today)).map(
    ({ id, start, end, description, announcedAt }): DatedItem => ({
      ...fields,
      id: `closure/${id}`,
      title: t('notices.closure.cancelled'),
      source: formatSource(announcedAt),
      interval: { start, end },
      originalText: localizeText(description),
      tone: 'red',
    }),
  );

  // Unparsed wording cancels nothing, but the student should read it until a newer alert arrives.
  const unparsedItems = sortBy(alerts, alert => alert.announcedAt)
    .slice(-1)
    .filter(
      alert => alert.decisions.length === 0 && alert.announcedAt >= toInstant(addDays(today, -1)),
    )
    .map(({ id, sentence, announcedAt }): DatedItem => ({
      ...fields,
      id: `closure/${id}`,
      title: t('notices.closure.unparsed'),
      source: formatSource(announcedAt),
      interval: null,
      originalText: sentence,
      tone: 'orange',
    }));
  return [...closureItems, ...unparsedItems];
}
