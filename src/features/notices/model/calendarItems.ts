import { toDayInterval, type CampusData } from '@nextbell/contract';
import { t } from 'i18next';
import { localizeText } from '@/shared/i18n/format';
import type { DatedItem } from '@/shared/schedule/datedItem';

/** The calendar's deadlines, and the national holidays on which the library is closed. */
export function listCalendarItems({ calendar, links }: CampusData): DatedItem[] {
  const source = t('notices.source.calendar');
  return calendar.events.flatMap((event): DatedItem[] => {
    const title = localizeText(event.title);
    const fields = {
      id: `calendar/${event.startDate}/${event.title.zh}`,
      source,
      interval: toDayInterval(event.startDate, event.endDate),
      url: links.calendar,
    };
    if (event.kind === 'deadline')
      return [
        {
          ...fields,
          kind: 'deadline',
          title,
          translatableField: 'title',
          leadDays: 10,
          icon: 'flag-outline',
          tone: 'orange',
        },
      ];
    if (event.kind !== 'holiday' || !event.isNational) return [];
    return [
      {
        ...fields,
        kind: 'library',
        title: t('notices.libraryHoliday', { holiday: title }),
        leadDays: 3,
        icon: 'library-outline',
        tone: 'purple',
      },
    ];
  });
}
