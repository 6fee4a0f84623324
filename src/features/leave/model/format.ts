import type { DateRange, SchoolDate } from '@nextbell/contract';
import { getLeaveType } from '@nextbell/contract/leave';
import { t } from 'i18next';
import { formatPeriods } from '@/features/attendance';
import { formatDate, formatDateRange, joinDetails, joinList } from '@/shared/i18n/format';
import type { Schedule } from '@/shared/schedule/types';
import { listCoveredClasses } from './classPeriods';
import { getKindLabel, type LeaveDraft } from './draft';

/** `displayLabel` stands for a kind that only the school has a name for. */
export function formatKind(kindLabel: string, displayLabel = kindLabel): string {
  const type = getLeaveType(kindLabel);
  return type === 'other' && kindLabel ? displayLabel : t(`leave.typeName.${type}`);
}

export function formatLeaveDates(range: DateRange): string {
  return range.startDate === range.endDate ? formatDate(range.startDate) : formatDateRange(range);
}

export function formatDateList(days: { date: SchoolDate }[]): string {
  return joinList([...new Set(days.map(({ date }) => formatDate(date)))]);
}

/** The request as plain text, to enter on the school's leave site. */
export function formatHandoverText(schedule: Schedule, draft: LeaveDraft): string {
  const dayLines = draft.days.map(day => {
    const courseNames = listCoveredClasses(schedule, [day]).map(
      ({ meeting }) => meeting.course.name,
    );
    return joinDetails(formatDate(day.date), formatPeriods(day.periods), joinList(courseNames));
  });
  return [formatKind(getKindLabel(draft)), ...dayLines, draft.reason.trim()].join('\n');
}

export interface TeacherMessage {
  id: string;
  recipient: string;
  text: string;
}

/** One message per class. Courses keep the school's names, which are the ones that teachers know. */
export function draftTeacherMessages(
  schedule: Schedule,
  draft: LeaveDraft,
  signature: string,
): TeacherMessage[] {
  return listCoveredClasses(schedule, draft.days).map(({ meeting, periods }) => ({
    id: meeting.id,
    recipient: joinDetails(joinList(meeting.course.teachers), meeting.course.name),
    text: t('leave.teacher.message', {
      course: meeting.course.name,
      when: joinList([
        formatDate(meeting.date),
        formatPeriods(periods.map(({ period }) => period)),
      ]),
      reason: draft.reason.trim(),
      signature,
    }),
  }));
}
