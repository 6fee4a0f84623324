import {
  addDays,
  getErrorCode,
  toInstant,
  type ErrorCode,
  type SchoolDate,
} from '@nextbell/contract';
import type { TermRoll } from '@nextbell/contract/attendance';
import { t } from 'i18next';
import { getRollQuery, getTimetableQuery, loadSchedule } from '@/features/schedule';
import { refreshQuery } from '@/shared/api/queryClient';
import { joinDetails } from '@/shared/i18n/format';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import type { Contribution } from '@/shared/schedule/contribution';
import type { DatedItem } from '@/shared/schedule/datedItem';
import { formatCourseName } from '@/shared/schedule/format';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { findNextMeeting } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { listCourseAttendance } from '../model/absences';
import { formatAbsencesLeft } from '../model/format';

const WARNING_LEAD_DAYS = 14;
/** After any other error the roll would fail too, and could use up a silent login. */
const TIMETABLE_PAGE_ERRORS: ErrorCode[] = ['not-in-menu', 'page-unrecognized', 'empty-result'];

/** Dated by the course's next class after today. Today's own classes carry an `AbsenceBadge`. */
function listWarnings(
  { roll }: { roll: TermRoll | null },
  schedule: Schedule,
  today: SchoolDate,
): DatedItem[] {
  return listCourseAttendance(schedule, roll?.entries ?? [])
    .filter(attendance => attendance.isNearLimit)
    .flatMap(({ course, leftCount }): DatedItem[] => {
      const courseSchedule = {
        ...schedule,
        courses: [{ ...course, isHidden: false }],
        ownEntries: [],
      };
      const meeting = findNextMeeting(courseSchedule, toInstant(addDays(today, 1)));
      if (!meeting) return [];
      return [
        {
          // Includes the count, so that a dismissed warning returns after another absence.
          id: `absence:${course.id}:${leftCount}`,
          kind: 'absence',
          title: joinDetails(formatCourseName(course), formatAbsencesLeft(leftCount)),
          source: t('attendance.title'),
          interval: { start: meeting.start, end: meeting.end },
          leadDays: WARNING_LEAD_DAYS,
          link: { id: 'attendance' },
          icon: 'alert-circle-outline',
          tone: 'red',
        },
      ];
    });
}

async function refreshRoll(runtime: Runtime): Promise<void> {
  const { termId, courses } = await loadSchedule(runtime);
  if (courses.length === 0) return;
  // A timetable refresh includes the roll, but a sign-in does not.
  const timetableQuery = getTimetableQuery(termId);
  await refreshQuery(runtime, timetableQuery).catch((error: unknown) => {
    if (!TIMETABLE_PAGE_ERRORS.includes(getErrorCode(error))) throw error;
  });
  await refreshQuery(runtime, { ...getRollQuery(termId), staleTimeMs: timetableQuery.staleTimeMs });
}

export const attendanceContribution: Contribution = {
  datedItems: defineItemSource(
    ({ termId }) => ({ roll: getRollQuery(termId).record }),
    listWarnings,
  ),
  service: {
    refresh: refreshRoll,
    start(runtime) {
      // The Attendance screen reports failures; Today keeps the cached warnings.
      const refreshSilently = (): void => void refreshRoll(runtime).catch(() => undefined);
      refreshSilently();
      return subscribeToForeground(refreshSilently);
    },
  },
};
