import type { ReactNode } from 'react';
import { getRollQuery, useSchedule } from '@/features/schedule';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { StatCard } from '@/shared/design-system/StatCard';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { formatCourseName } from '@/shared/schedule/format';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { listCourseAttendance } from '../model/absences';

/** Shows `course`, or without one the course that is nearest to its limit. */
function AbsenceCard({ course }: { course?: ScheduledCourse }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const schedule = useSchedule(course?.termId);
  const { data: roll, errorCode } = useCachedQuery(getRollQuery(schedule.termId));
  const attendance =
    roll &&
    listCourseAttendance(schedule, roll.entries).find(
      item => !course || item.course.id === course.id,
    );
  const openAttendance = (): void => navigate('attendance');

  if (!attendance) {
    const loadStatus = errorCode ? t('common.loadFailed') : t('common.loading');
    return (
      <StatCard
        value="–"
        title={t('attendance.absences')}
        caption={roll ? t('attendance.noLimit') : loadStatus}
        onPress={openAttendance}
      />
    );
  }

  const { absentCount, limit, leftCount, isNearLimit } = attendance;
  const usage = t('attendance.used', { used: absentCount, limit });
  return (
    <StatCard
      value={String(Math.abs(leftCount))}
      unit={t(leftCount < 0 ? 'attendance.unit.over' : 'attendance.unit.left')}
      color={isNearLimit ? 'red' : 'main'}
      title={course ? t('attendance.absences') : formatCourseName(attendance.course)}
      caption={joinDetails(
        usage,
        course && isNearLimit && leftCount >= 0 && t('attendance.nearLimit'),
      )}
      onPress={openAttendance}
    >
      <ProgressBar
        label={usage}
        tone={isNearLimit ? 'red' : attendance.course.tone}
        fraction={absentCount / limit}
      />
    </StatCard>
  );
}

export function CourseAbsenceCard({ course }: { course: ScheduledCourse }): ReactNode {
  return course.isOwnEntry ? null : <AbsenceCard course={course} />;
}

export function NearestLimitCard(): ReactNode {
  return <AbsenceCard />;
}
