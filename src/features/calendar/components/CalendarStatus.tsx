import type { ReactNode } from 'react';
import { campusStatusQuery } from '@/features/campus-status';
import { academicCalendarQuery } from '@/features/schedule';
import { QueryBanner } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { useRecoveryAction } from '@/shared/api/useRecoveryAction';
import { Banner } from '@/shared/design-system/Banner';
import { joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { calendarEntriesQuery } from '../data/calendarEntriesQuery';

/** Refreshes the calendar, and reports when the screen shows saved or bundled dates instead. */
export function CalendarStatus({ sourceUrl }: { sourceUrl: string }): ReactNode {
  const { t } = useTranslation();
  useCachedQuery(academicCalendarQuery);
  useCachedQuery(campusStatusQuery);
  const result = useCachedQuery(calendarEntriesQuery);
  const action = useRecoveryAction(result, sourceUrl);
  const failedTermIds = result.data?.failedTermIds ?? [];

  if (result.errorCode && !result.data) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t(`errors.${result.errorCode}`)}
        message={t('calendar.showingBundled')}
        action={action}
      />
    );
  }
  return (
    <>
      <QueryBanner result={result} sourceUrl={sourceUrl} />
      {failedTermIds.length > 0 && (
        <Banner
          tone="orange"
          title={t('calendar.termsUnread', { terms: joinList(failedTermIds) })}
        />
      )}
    </>
  );
}
