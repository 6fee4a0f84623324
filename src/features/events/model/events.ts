import {
  areOverlapping,
  DAY_MS,
  HOUR_MS,
  toClockTime,
  toDayInterval,
  toSchoolDate,
  type CampusId,
  type Instant,
  type Interval,
  type Room,
  type SchoolDate,
} from '@nextbell/contract';
import type { CampusEvent } from '@nextbell/contract/boards';
import { isPostOutdated } from '@/features/boards';
import { sortBy } from '@/shared/collections';
import { listClashingMeetings } from '@/shared/schedule/clashes';
import type { Meeting, Schedule } from '@/shared/schedule/types';

const ASSUMED_DURATION_MS = HOUR_MS;

export interface EventVenue {
  /** The `id` parameter of the `event` destination. */
  id: string;
  title: string;
  session: Interval;
  campusId: CampusId;
  room: Room;
}

/** The session in progress or the next one. */
export function findNextSession({ sessions }: CampusEvent, now: Instant): Interval | undefined {
  return sessions.find(session => session.end > now);
}

/** The session that dates the event: the next one, or the last if all have ended. */
export function findDisplayedSession(event: CampusEvent, now: Instant): Interval | undefined {
  return findNextSession(event, now) ?? event.sessions.at(-1);
}

export function hasEventEnded(event: CampusEvent, now: Instant): boolean {
  return event.sessions.length > 0 && !findNextSession(event, now);
}

/** True for a session of a day or more, such as an exhibition, which can be attended at any hour. */
export function isAllDay(session: Interval): boolean {
  return session.end - session.start >= DAY_MS;
}

/** Soonest first, followed by the recent events whose notice states no date. */
export function listUpcomingEvents(events: CampusEvent[], now: Instant): CampusEvent[] {
  const today = toSchoolDate(now);
  const upcomingEvents = events.filter(event =>
    event.sessions.length > 0 ? findNextSession(event, now) : !isPostOutdated(event, today),
  );
  return sortBy(
    upcomingEvents,
    event => findNextSession(event, now)?.start ?? Number.MAX_SAFE_INTEGER,
  );
}

/** The upcoming ones of `events`, followed by the others with the most recent first. */
export function listEventsWithPast(events: CampusEvent[], now: Instant): CampusEvent[] {
  const upcomingEvents = listUpcomingEvents(events, now);
  const pastEvents = events.filter(event => !upcomingEvents.includes(event));
  return [...upcomingEvents, ...sortBy(pastEvents, event => -(event.sessions.at(-1)?.end ?? 0))];
}

/** The classes that overlap the next session of `event`. */
export function listEventClashes(schedule: Schedule, event: CampusEvent, now: Instant): Meeting[] {
  const session = findNextSession(event, now);
  if (!session || isAllDay(session)) return [];
  const hasStatedEnd = toClockTime(session.end) !== '00:00';
  const end = hasStatedEnd ? session.end : session.start + ASSUMED_DURATION_MS;
  return listClashingMeetings(schedule, { start: session.start, end });
}

/** Null if the notice mentions no sign-up. Sign-up closes with the last session at the latest. */
export function getSignUpStatus(
  event: CampusEvent,
  now: Instant,
): 'open' | 'full' | 'closed' | null {
  const { seatsLeft, signUpDeadline, signUpUrl } = event;
  if (signUpDeadline !== null && signUpDeadline < now) return 'closed';
  if (seatsLeft === 0) return 'full';
  if (signUpUrl === null && signUpDeadline === null) return null;
  return hasEventEnded(event, now) ? 'closed' : 'open';
}

/** The events on `date` whose building is known. */
export function listEventVenues(events: CampusEvent[], date: SchoolDate): EventVenue[] {
  const day = toDayInterval(date);
  return events.flatMap(({ id, title, sessions, campusId, room }) => {
    const session = sessions.find(candidate => areOverlapping(candidate, day));
    return session && campusId && room ? [{ id, title, session, campusId, room }] : [];
  });
}
