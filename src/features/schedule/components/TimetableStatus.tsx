import type { ReactNode } from 'react';
import { campusStatusQuery } from '@/features/campus-status';
import { QueryBanner, QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useToday } from '@/shared/runtime/useNow';
import { getCurrentTermId } from '@/shared/schedule/calendar';
import type { Schedule } from '@/shared/schedule/types';
import { getTimetableQuery } from '../data/queries';
import { ScheduleRefresh } from './ScheduleRefresh';

function TimetableNotice({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const openUrl = useOpenUrl();
  const result = useCachedQuery(getTimetableQuery(schedule.termId));
  // Dates the page when the courses were picked and no timetable was ever fetched.
  const campusStatus = useCachedQuery(campusStatusQuery);
  const canPickCourses = schedule.termId === getCurrentTermId(schedule.campusData, useToday());
  const pickAction = { label: t('schedule.picker.title'), onPress: () => navigate('coursePicker') };

  if (schedule.hasTimetable) {
    const skippedRowCount = result.data?.skippedRowCount ?? 0;
    const openSiteAction = {
      label: t('common.openSchoolSite'),
      onPress: () => openUrl(schedule.campusData.links.sis),
    };
    return (
      <>
        <QueryBanner result={result.data === null ? campusStatus : result} />
        {skippedRowCount > 0 && (
          <Banner
            tone="orange"
            title={t('today.timetable.skippedRows', { count: skippedRowCount })}
            action={openSiteAction}
          />
        )}
      </>
    );
  }
  if (!canPickCourses) return <QueryState result={result}>{() => null}</QueryState>;
  if (result.errorCode === 'not-in-menu' || result.errorCode === 'page-unrecognized') {
    return (
      <EmptyState
        icon="checkbox-outline"
        title={t('today.timetable.unreadable')}
        message={t('today.timetable.unreadableMessage')}
        action={pickAction}
      />
    );
  }
  return (
    <>
      <QueryState result={result}>{() => null}</QueryState>
      {result.errorCode && result.errorCode !== 'offline' && (
        <Button variant="link" {...pickAction} />
      )}
    </>
  );
}

/** Refreshes the timetable, and reports when it is out of date, incomplete or missing. */
export function TimetableStatus({ schedule }: { schedule: Schedule }): ReactNode {
  return (
    <>
      <ScheduleRefresh schedule={schedule} />
      <TimetableNotice schedule={schedule} />
    </>
  );
}
