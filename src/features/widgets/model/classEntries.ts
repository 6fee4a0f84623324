import { toClockTime, toSchoolDate, type Instant } from '@nextbell/contract';
import { t } from 'i18next';
import type { WidgetRow } from '@/device/timeline';
import {
  formatDate,
  formatDateTime,
  formatRelativeDate,
  formatTimeRange,
  joinDetails,
} from '@/shared/i18n/format';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { formatCourseName, formatVenue } from '@/shared/schedule/format';
import {
  findNextMeeting,
  isActiveMeeting,
  listActiveMeetingsOn,
  listMeetingsOn,
} from '@/shared/schedule/meetings';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import { buildUrl, getRowColors, type EntryContent } from './entries';

function listRemainingMeetings(schedule: Schedule, instant: Instant): Meeting[] {
  return listActiveMeetingsOn(schedule, toSchoolDate(instant)).filter(({ end }) => end > instant);
}

function toMeetingRow(schedule: Schedule, meeting: Meeting): WidgetRow {
  const { course } = meeting;
  return {
    title: formatCourseName(course),
    detail: formatVenue(schedule, meeting),
    value: formatTimeRange(meeting),
    url: buildUrl(
      course.isOwnEntry ? { id: 'today' } : { id: 'course', params: { id: course.id } },
    ),
    ...getRowColors(course.tone),
  };
}

/** Formats each meeting once, although it appears in every entry until it ends. */
export function createRowFormatter(schedule: Schedule): (meeting: Meeting) => WidgetRow {
  return memoizeByKey((meeting: Meeting) => toMeetingRow(schedule, meeting));
}

function getUpcomingContent(
  schedule: Schedule,
  instant: Instant,
): EntryContent & { summary: string } {
  const next = findNextMeeting(schedule, instant);
  if (!next) return { title: t('widgets.noClasses'), summary: t('widgets.noClasses') };

  const today = toSchoolDate(instant);
  const course = formatCourseName(next.course);
  const venue = formatVenue(schedule, next);
  return {
    heading: next.date === today ? undefined : formatRelativeDate(next.date, today),
    value: toClockTime(next.start),
    title: course,
    detail: venue,
    summary: t('widgets.nextSummary', { course, venue, time: formatDateTime(next.start, today) }),
  };
}

export function getNextClassContent(schedule: Schedule, instant: Instant): EntryContent {
  if (!schedule.hasTimetable) return { title: t('widgets.needsUpdate') };
  const upcoming = getUpcomingContent(schedule, instant);
  const current = listRemainingMeetings(schedule, instant).find(({ start }) => start <= instant);
  if (!current) return upcoming;

  const course = formatCourseName(current.course);
  const time = toClockTime(current.end);
  return {
    heading: t('widgets.classEnds'),
    value: time,
    title: course,
    detail: formatVenue(schedule, current),
    summary: `${t('widgets.currentSummary', { course, time })} ${upcoming.summary}`,
  };
}

function formatEmptyDay(meetings: readonly Meeting[]): string {
  if (meetings.some(({ cancellation }) => cancellation === 'closure')) {
    return t('widgets.classesSuspended');
  }
  return t(meetings.some(isActiveMeeting) ? 'widgets.classesOver' : 'widgets.noClassesToday');
}

export function getTodayContent(
  schedule: Schedule,
  instant: Instant,
  formatRow = createRowFormatter(schedule),
): EntryContent {
  if (!schedule.hasTimetable) return { title: t('widgets.needsUpdate') };
  const today = toSchoolDate(instant);
  const heading = formatDate(today);
  const rows = listRemainingMeetings(schedule, instant).map(formatRow);
  const [firstRow] = rows;
  if (firstRow) {
    return {
      heading,
      value: t('widgets.remainingCount', { total: rows.length }),
      title: firstRow.title,
      detail: joinDetails(firstRow.value, firstRow.detail),
      rows,
    };
  }

  const next = findNextMeeting(schedule, instant);
  return {
    heading,
    title: formatEmptyDay(listMeetingsOn(schedule, today)),
    detail: next ? t('widgets.next', { time: formatDateTime(next.start, today) }) : '',
  };
}
