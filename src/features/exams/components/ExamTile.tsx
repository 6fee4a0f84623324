import { toSchoolDate, type SchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatCard } from '@/shared/design-system/StatCard';
import { formatDateRange, formatDateTime, formatMinutes, joinDetails } from '@/shared/i18n/format';
import { useNow } from '@/shared/runtime/useNow';
import { formatCourseName, formatRoomLabels } from '@/shared/schedule/format';
import { getCountdown, type Countdown, type Exam } from '../model/expectedExams';

const SOON_DAY_COUNT = 3;

export function formatExamTime(exam: Exam, today: SchoolDate): string {
  return exam.meeting
    ? formatDateTime(exam.start, today)
    : t('exams.dayUnknown', { range: formatDateRange(exam.examWeek) });
}

function formatCountdown(exam: Exam, countdown: Countdown): { value: string; unit?: string } {
  if (countdown.kind === 'started')
    return { value: t(exam.meeting ? 'exams.now' : 'exams.thisWeek') };
  if (countdown.kind === 'minutes') return { value: formatMinutes(countdown.minuteCount) };
  return {
    value: String(countdown.dayCount),
    unit: t('exams.dayUnit', { count: countdown.dayCount }),
  };
}

export function ExamTile({ exam, onPress }: { exam: Exam; onPress: () => void }): ReactNode {
  useTranslation();
  const now = useNow();
  const countdown = getCountdown(exam, now);
  const details = joinDetails(
    t('exams.expected'),
    exam.meeting && formatRoomLabels(exam.meeting.rooms),
  );
  return (
    <StatCard
      {...formatCountdown(exam, countdown)}
      color={countdown.kind === 'days' && countdown.dayCount > SOON_DAY_COUNT ? 'main' : 'orange'}
      title={formatCourseName(exam.course)}
      caption={`${formatExamTime(exam, toSchoolDate(now))}\n${details}`}
      onPress={onPress}
    />
  );
}
