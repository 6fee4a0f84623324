import { countDaysBetween, type CampusData, type SchoolDate } from '@nextbell/contract';
import type { Notice } from '@nextbell/contract/campusStatus';
import { t } from 'i18next';
import { joinList, localizeText } from '@/shared/i18n/format';
import type { DatedItem } from '@/shared/schedule/datedItem';
import { formatCampusName } from '@/shared/schedule/format';

/** A notice without a parsable date has no known end, so it expires by age. */
const UNDATED_NOTICE_DAYS = 14;

const APPEARANCE_BY_KIND: Record<Notice['kind'], Pick<DatedItem, 'kind' | 'icon' | 'tone'>> = {
  water: { kind: 'cut', icon: 'water-outline', tone: 'blue' },
  power: { kind: 'cut', icon: 'flash-outline', tone: 'yellow' },
  waterAndPower: { kind: 'cut', icon: 'flash-outline', tone: 'yellow' },
  library: { kind: 'library', icon: 'library-outline', tone: 'purple' },
};

function formatNoticeTitle(campusData: CampusData, { kind, buildings, campusIds }: Notice): string {
  const locations =
    buildings.length > 0
      ? buildings.map(localizeText)
      : campusIds.map(id => formatCampusName(campusData, id));
  const event = t(`notices.kind.${kind}`);
  return locations.length > 0
    ? t('notices.atLocation', { event, location: joinList(locations) })
    : event;
}

export function listNoticeItems(
  campusData: CampusData,
  notices: Notice[],
  today: SchoolDate,
): DatedItem[] {
  return notices.flatMap((notice): DatedItem[] => {
    const { id, intervals, publishedDate, title, url } = notice;
    const fields = {
      ...APPEARANCE_BY_KIND[notice.kind],
      source: localizeText(notice.source),
      url,
      leadDays: 7,
    };
    if (intervals.length === 0) {
      const isExpired =
        publishedDate !== null && countDaysBetween(publishedDate, today) > UNDATED_NOTICE_DAYS;
      if (isExpired) return [];
      // The original title, because the notice may just as well be calling a cut off.
      return [{ ...fields, id: `notice/${id}`, title, translatableField: 'title', interval: null }];
    }
    return intervals.map(interval => ({
      ...fields,
      id: `notice/${id}/${interval.start}`,
      title: formatNoticeTitle(campusData, notice),
      originalText: title,
      interval,
    }));
  });
}
