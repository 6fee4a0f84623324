import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { WeekGrid } from '@/shared/design-system/WeekGrid';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { getBellTimes } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { listPatternBlocks } from '../model/weeklyPattern';

interface UndatedTimetableProps {
  schedule: Schedule;
  trialSchedule: Schedule | null;
  firstWeekday: number;
  onOpenTrial: () => void;
}

/** The usual week of a term whose dates the calendar lacks. */
export function UndatedTimetable({
  schedule,
  trialSchedule,
  firstWeekday,
  onOpenTrial,
}: UndatedTimetableProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const blocks = listPatternBlocks(schedule, trialSchedule).map(block => ({
    ...block,
    onPress: block.isDashed ? onOpenTrial : () => navigate('course', { id: block.courseId }),
  }));
  return (
    <>
      <Banner
        icon="calendar-outline"
        title={t('timetable.undated')}
        message={t('timetable.undatedMessage')}
      />
      <WeekGrid
        blocks={blocks}
        bellTimes={getBellTimes(schedule, schedule.homeCampusId)}
        firstWeekday={firstWeekday}
      />
    </>
  );
}
