import { MINUTE_MS, type Instant, type Interval } from '@nextbell/contract';
import { t } from 'i18next';
import createCalendar from 'ical-generator';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { formatBuildingName, formatCourseName, formatVenue } from '@/shared/schedule/format';
import { isActiveMeeting, listMeetings } from '@/shared/schedule/meetings';
import type { Venue } from '@/shared/schedule/travel';
import type { Meeting, Schedule } from '@/shared/schedule/types';

export const EXPORT_KINDS = ['classes', 'exams', 'ownEntries'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** Not translated, because a later export finds the device's calendar by this name. */
export const CALENDAR_NAME = 'Nextbell';

export interface ExportEvent extends Interval {
  /** The same in every export, and unique across terms. */
  id: string;
  kind: ExportKind;
  title: string;
  location: string;
  notes: string;
}

function formatLocation(schedule: Schedule, venue: Venue): string {
  if (venue.rooms.length === 0) return '';
  return joinDetails(formatVenue(schedule, venue), formatBuildingName(schedule.campusData, venue));
}

export function getExportKind({ course }: Meeting): ExportKind {
  return course.isOwnEntry ? 'ownEntries' : 'classes';
}

function toExportEvent(schedule: Schedule, meeting: Meeting): ExportEvent {
  const { id, course, origin, start, end } = meeting;
  const extraMeeting = schedule.changes.extraMeetings.find(extra => extra.id === id);
  return {
    // A moved class keeps its original id, so that the calendar moves the event too.
    id: extraMeeting?.movedFromId ?? id,
    kind: getExportKind(meeting),
    start,
    end,
    title: formatCourseName(course),
    location: formatLocation(schedule, meeting),
    notes: joinDetails(
      origin !== 'timetable' && t(`schedule.origin.${origin}`),
      joinList(course.teachers),
    ),
  };
}

/** The term's meetings that take place. */
export const listTermMeetings = memoizeByKey((schedule: Schedule): Meeting[] => {
  const { term, changes } = schedule;
  if (!term) return [];
  // A class can be moved to before the term's first day.
  const startDate = changes.extraMeetings.reduce(
    (earliest, { date }) => (date < earliest ? date : earliest),
    term.startDate,
  );
  return listMeetings(schedule, { startDate, endDate: term.endDate }).filter(isActiveMeeting);
});

export function listMeetingEvents(schedule: Schedule): ExportEvent[] {
  return listTermMeetings(schedule).map(meeting => toExportEvent(schedule, meeting));
}

/** One event per meeting, in UTC. Calendar apps disagree about recurrence rules with exceptions. */
export function buildIcsText(events: ExportEvent[], now: Instant): string {
  const calendar = createCalendar({
    name: CALENDAR_NAME,
    prodId: { company: CALENDAR_NAME, product: 'Timetable' },
    events: events.map(({ id, start, end, title, location, notes }) => ({
      id: `${encodeURIComponent(id)}@nextbell`,
      // An import replaces an event only if its sequence number has grown.
      sequence: Math.floor(now / MINUTE_MS),
      stamp: new Date(now),
      start: new Date(start),
      end: new Date(end),
      summary: title,
      location: location || null,
      description: notes || null,
    })),
  });
  return `${calendar.toString()}\r\n`;
}
