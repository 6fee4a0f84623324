import type { CampusId } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { campusStatusQuery, isStatusLoading } from '@/features/campus-status';
import { LibraryStatusRow } from '@/features/library';
import { ClosureStatusRow } from '@/features/notices';
import { WeatherSummaryRow } from '@/features/weather';
import { QueryBanner } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/runtime/useNow';
import { listUpcomingClosures } from '@/shared/schedule/closures';
import type { Schedule } from '@/shared/schedule/types';

interface CampusStatusRowsProps {
  schedule: Schedule;
  campusId: CampusId;
}

export function CampusStatusRows({ schedule, campusId }: CampusStatusRowsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const result = useCachedQuery(campusStatusQuery);
  const isLoading = isStatusLoading(result, now);
  const hasKnownClosure = listUpcomingClosures(schedule.closures, now).length > 0;

  return (
    <>
      <QueryBanner result={result} />
      <RowGroup>
        <LibraryStatusRow campusId={campusId} />
        <WeatherSummaryRow campusId={campusId} isLoading={isLoading} />
        {isLoading && !hasKnownClosure ? (
          <ListRow
            icon="shield-outline"
            tone="neutral"
            title={t('campus.closureStatus')}
            subtitle={t('common.loading')}
          />
        ) : (
          <ClosureStatusRow schedule={schedule} />
        )}
      </RowGroup>
    </>
  );
}
