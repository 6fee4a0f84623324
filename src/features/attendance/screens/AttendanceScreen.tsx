import type { TermRoll } from '@nextbell/contract/attendance';
import { useState, type ReactNode } from 'react';
import { useEnrolledTermIds } from '@/features/grades';
import { useLeaveDays } from '@/features/leave';
import { getRollQuery, ScheduleRefresh, useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DestinationRows } from '@/shared/navigation/DestinationRows';
import type { Schedule } from '@/shared/schedule/types';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { ConductSection } from '../components/ConductSection';
import { CourseLimits } from '../components/CourseLimits';
import { MilitarySection } from '../components/MilitarySection';
import { RollList } from '../components/RollList';
import { SkippedRowsBanner } from '../components/SkippedRowsBanner';
import { TermSummary } from '../components/TermSummary';

const VIEWS = ['courses', 'records', 'allTerms'] as const;

function RecordsView({ schedule, roll }: { schedule: Schedule; roll: TermRoll }): ReactNode {
  const leaveDays = useLeaveDays(schedule.termId);
  return (
    <>
      <TranslationNotice />
      <RollList
        schedule={schedule}
        entries={roll.entries}
        hasLeaveRequest={({ date, period }) =>
          leaveDays.some(
            day => day.date === date && period !== null && day.periods.includes(period),
          )
        }
      />
      <DestinationRows ids={['leave']} />
    </>
  );
}

function AllTermsView({ termId, roll }: { termId: string; roll: TermRoll | null }): ReactNode {
  const termIds = useEnrolledTermIds(termId);
  if (!termIds) return <SkeletonRows />;
  return (
    <>
      {roll && <TermSummary currentRoll={roll} termIds={termIds} />}
      <TranslationNotice />
      <ConductSection termIds={termIds} />
      <MilitarySection />
    </>
  );
}

export function AttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const result = useCachedQuery(getRollQuery(schedule.termId));
  const [view, setView] = useState<(typeof VIEWS)[number]>('courses');

  return (
    <Screen title={t('attendance.title')} isRefreshable>
      <ScheduleRefresh schedule={schedule} />
      <Segments
        label={t('attendance.title')}
        options={VIEWS.map(value => ({ value, label: t(`attendance.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <QueryState result={result}>
        {roll => (
          <>
            <SkippedRowsBanner count={roll.skippedRowCount} />
            {view === 'courses' && <CourseLimits schedule={schedule} entries={roll.entries} />}
            {view === 'records' && <RecordsView schedule={schedule} roll={roll} />}
          </>
        )}
      </QueryState>
      {view === 'allTerms' && <AllTermsView termId={schedule.termId} roll={result.data} />}
    </Screen>
  );
}
