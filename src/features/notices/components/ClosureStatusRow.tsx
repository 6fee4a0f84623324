import { toSchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { campusStatusQuery, MAX_STATUS_AGE_MS } from '@/features/campus-status';
import { ListRow, type ListRowProps } from '@/shared/design-system/ListRow';
import { formatInterval, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useNow } from '@/shared/runtime/useNow';
import type { Schedule } from '@/shared/schedule/types';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { listClosureItems } from '../model/closureItems';

export function ClosureStatusRow({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const now = useNow();
  const entry = useRecordEntry(campusStatusQuery.record);
  const feed = entry?.value?.closures;
  const today = toSchoolDate(now);

  function describeStatus(): ListRowProps {
    const item = listClosureItems(schedule, feed?.alerts ?? [], today).find(
      ({ interval }) => !interval || interval.end > now,
    );
    if (item) {
      const { icon, tone, title, interval, originalText, source } = item;
      return {
        icon,
        tone,
        title: joinDetails(title, interval && formatInterval(interval, today)),
        subtitle: joinDetails(originalText, source),
      };
    }
    if (feed?.isComplete && now - (entry?.savedAt ?? 0) < MAX_STATUS_AGE_MS) {
      return {
        icon: 'shield-checkmark-outline',
        tone: 'green',
        title: t('notices.closure.none'),
        subtitle: t('notices.closure.noneHint'),
      };
    }
    return {
      icon: 'help-circle-outline',
      tone: 'neutral',
      title: t('notices.closure.unknown'),
      subtitle: t('notices.closure.unknownHint'),
    };
  }

  return (
    <ListRow
      {...describeStatus()}
      role="link"
      onPress={() => openUrl(schedule.campusData.links.closures)}
    />
  );
}
