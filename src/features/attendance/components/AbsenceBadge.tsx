import type { ReactNode } from 'react';
import { getRollQuery, useSchedule } from '@/features/schedule';
import { Badge } from '@/shared/design-system/Badge';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { useRecord } from '@/shared/storage/useRecord';
import { listCourseAttendance } from '../model/absences';
import { formatAbsencesLeft } from '../model/format';

/** Warns if `course` is near its absence limit. Reads the cached roll and makes no request. */
export function AbsenceBadge({ course }: { course: ScheduledCourse }): ReactNode {
  useTranslation();
  const schedule = useSchedule(course.termId);
  const roll = useRecord(getRollQuery(course.termId).record);
  const attendance =
    roll && listCourseAttendance(schedule, roll.entries).find(item => item.course.id === course.id);
  if (!attendance?.isNearLimit) return null;
  return <Badge tone="red" label={formatAbsencesLeft(attendance.leftCount)} />;
}
