import { MINUTE_MS, type CampusId, type Interval, type SchoolDate } from '@nextbell/contract';
import type { Weather } from '@nextbell/contract/weather';
import { getCommuteMinutes, type Commute } from '@/features/commute';
import { findLatestEnding, listActiveMeetingsOn } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { getRainPercent, RAIN_LIKELY_PERCENT } from './forecast';

const DEFAULT_COMMUTE_MINUTES = 30;
/** Students rarely leave at the bell. */
const RETURN_MARGIN_MS = 45 * MINUTE_MS;

export interface Trip extends Interval {
  kind: 'outbound' | 'campusChange' | 'return';
  rainPercent: number | null;
}

/** The times on `date` when the student is outdoors because of classes. */
export function listTrips(
  schedule: Schedule,
  commute: Commute,
  forecasts: Weather['forecasts'],
  date: SchoolDate,
): Trip[] {
  const meetings = listActiveMeetingsOn(schedule, date);
  const [first] = meetings;
  const last = findLatestEnding(meetings);
  if (!first || !last) return [];

  const getCommuteMs = (campusId: CampusId): number =>
    (getCommuteMinutes(schedule.campusData, commute, campusId) ?? DEFAULT_COMMUTE_MINUTES) *
    MINUTE_MS;
  const createTrip = (kind: Trip['kind'], campusId: CampusId, interval: Interval): Trip => ({
    kind,
    ...interval,
    rainPercent: getRainPercent(forecasts?.[campusId], interval),
  });

  const campusChanges = meetings.flatMap((meeting, index) => {
    const next = meetings[index + 1];
    return next && next.campusId !== meeting.campusId
      ? [createTrip('campusChange', next.campusId, { start: meeting.end, end: next.start })]
      : [];
  });
  return [
    createTrip('outbound', first.campusId, {
      start: first.start - getCommuteMs(first.campusId),
      end: first.start,
    }),
    ...campusChanges,
    createTrip('return', last.campusId, {
      start: last.end,
      end: last.end + RETURN_MARGIN_MS + getCommuteMs(last.campusId),
    }),
  ];
}

export function isRainLikely({ rainPercent }: { rainPercent: number | null }): boolean {
  return rainPercent !== null && rainPercent >= RAIN_LIKELY_PERCENT;
}
