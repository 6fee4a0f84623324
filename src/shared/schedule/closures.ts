import {
  areOverlapping,
  CAMPUS_IDS,
  toDayInterval,
  toInstant,
  type AcademicCalendar,
  type CampusId,
  type Instant,
  type Interval,
  type LocalizedText,
} from '@nextbell/contract';
import type { ClosureAlert } from '@nextbell/contract/closures';

export interface Closure extends Interval {
  /** Shared by the closures of both campuses that one announcement causes. */
  id: string;
  campusId: CampusId;
  /** The agency's sentence, or the calendar event's title. */
  description: LocalizedText;
  /** Null for a calendar event. */
  announcedAt: Instant | null;
}

function subtractInterval(closure: Closure, removed: Interval): Closure[] {
  if (!areOverlapping(closure, removed)) return [closure];
  const remainders = [
    { ...closure, end: removed.start },
    { ...closure, start: removed.end },
  ];
  return remainders.filter(({ start, end }) => start < end);
}

/** A later decision replaces earlier ones for the time that it covers. */
function resolveAlerts(alerts: ClosureAlert[], campusId: CampusId): Closure[] {
  const campusAlerts = alerts
    .filter(alert => alert.campusIds.includes(campusId))
    .sort((first, second) => first.announcedAt - second.announcedAt);
  let closures: Closure[] = [];
  for (const { sentence, announcedAt, decisions } of campusAlerts) {
    for (const { start, end, isClosed } of decisions) {
      closures = closures.flatMap(closure => subtractInterval(closure, { start, end }));
      if (isClosed)
        closures.push({
          id: `${start}-${end}`,
          start,
          end,
          campusId,
          announcedAt,
          description: { zh: sentence },
        });
    }
  }
  return closures;
}

function listCalendarClosures(calendar: AcademicCalendar, campusId: CampusId): Closure[] {
  return calendar.events
    .filter(event => event.kind === 'cancelled')
    .map(({ startDate, endDate, startTime, endTime, title }) => {
      const start = toInstant(startDate, startTime);
      const end = endTime ? toInstant(endDate, endTime) : toDayInterval(endDate).end;
      return { id: `${start}-${end}`, start, end, campusId, announcedAt: null, description: title };
    });
}

export function resolveClosures(calendar: AcademicCalendar, alerts: ClosureAlert[]): Closure[] {
  return CAMPUS_IDS.flatMap(campusId => [
    ...resolveAlerts(alerts, campusId),
    ...listCalendarClosures(calendar, campusId),
  ]);
}

/** One closure per announcement, for those that have not ended. */
export function listUpcomingClosures(closures: Closure[], now: Instant): Closure[] {
  const closureById = new Map(
    closures.filter(({ end }) => end > now).map(closure => [closure.id, closure]),
  );
  return [...closureById.values()].sort((first, second) => first.start - second.start);
}
