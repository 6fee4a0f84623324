import { MINUTE_MS, toClockTime, type Instant, type Landmark } from '@nextbell/contract';
import { t } from 'i18next';
import { sortBy } from '@/shared/collections';
import type { IconName } from '@/shared/design-system/Icon';
import {
  formatDuration,
  formatMinutes,
  formatTimeRange,
  joinDetails,
  localizeText,
} from '@/shared/i18n/format';
import {
  formatCampusName,
  formatCourseName,
  formatRoomLabels,
  formatVenue,
} from '@/shared/schedule/format';
import { findLatestEnding } from '@/shared/schedule/meetings';
import {
  estimateTravelMinutes,
  estimateWalkBetweenVenues,
  estimateWalkFromVenue,
  findBuilding,
} from '@/shared/schedule/travel';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import type { ClassStatus } from './dayStatus';

/** From a station further away than this, students take the bus. */
const MAX_METRO_WALK_MINUTES = 15;

/** One line at the bottom of the large card. */
export interface Hint {
  icon: IconName;
  text: string;
  isWarning?: boolean;
  /** What a tap opens. */
  target?: Meeting | 'transit';
}

function getArrivalHint({ campusData }: Schedule, meeting: Meeting): Hint | null {
  if (!findBuilding(campusData, meeting)) return null;
  const campus = campusData.campuses[meeting.campusId];
  const getWalkMinutes = (stop: Landmark): number =>
    estimateWalkFromVenue(campusData, meeting, stop.position);
  const [station] = sortBy(campus.metroStations, getWalkMinutes).filter(
    stop => getWalkMinutes(stop) <= MAX_METRO_WALK_MINUTES,
  );
  const stop = station ?? sortBy(campus.busPoles, getWalkMinutes)[0];
  if (!stop) return null;

  const values = { duration: formatMinutes(getWalkMinutes(stop)), stop: localizeText(stop.name) };
  return {
    icon: 'walk-outline',
    text: t(station ? 'today.hint.fromMetro' : 'today.hint.fromBusStop', values),
    target: 'transit',
  };
}

function getCampusChangeHint({ campusData }: Schedule, from: Meeting, to: Meeting): Hint | null {
  if (from.campusId === to.campusId) return null;
  const travelMinutes = estimateTravelMinutes(
    campusData.campuses[from.campusId].position,
    campusData.campuses[to.campusId].position,
  );
  const gapMs = to.start - from.end;
  const isWarning = gapMs < travelMinutes * MINUTE_MS;
  const values = {
    campus: formatCampusName(campusData, to.campusId),
    duration: formatMinutes(travelMinutes),
    gap: formatDuration(gapMs),
  };
  return {
    icon: isWarning ? 'warning-outline' : 'bus-outline',
    text: t(isWarning ? 'today.hint.campusChangeTooShort' : 'today.hint.campusChange', values),
    isWarning,
    target: 'transit',
  };
}

function getRoomChangeHint({ campusData }: Schedule, from: Meeting, to: Meeting): Hint | null {
  const room = formatRoomLabels(from.rooms);
  if (to.rooms.length > 0 && room === formatRoomLabels(to.rooms))
    return { icon: 'location-outline', text: t('today.hint.sameRoom') };
  const walkMinutes = estimateWalkBetweenVenues(campusData, from, to);
  if (walkMinutes === null) return null;
  return {
    icon: 'walk-outline',
    text: t('today.hint.fromRoom', { duration: formatMinutes(walkMinutes), room }),
  };
}

function getBreakHint({ segments }: Meeting, now: Instant): Hint | null {
  const breaks = segments.map(({ end }, index) => ({
    start: end,
    end: segments[index + 1]?.start ?? end,
  }));
  const nextBreak = breaks.find(({ start, end }) => start < end && end > now);
  if (!nextBreak) return null;
  const text =
    nextBreak.start > now
      ? t('today.hint.breakIn', { duration: formatDuration(nextBreak.start - now) })
      : t('today.hint.breakUntil', { time: toClockTime(nextBreak.end) });
  return { icon: 'cafe-outline', text };
}

function getFollowingHint(schedule: Schedule, meeting: Meeting): Hint {
  const details = joinDetails(toClockTime(meeting.start), formatVenue(schedule, meeting));
  return {
    icon: 'arrow-forward-outline',
    text: t('today.hint.then', { course: formatCourseName(meeting.course), details }),
    target: meeting,
  };
}

function getOverlapHint(schedule: Schedule, meeting: Meeting): Hint {
  const details = joinDetails(formatTimeRange(meeting), formatVenue(schedule, meeting));
  return {
    icon: 'layers-outline',
    text: t('today.hint.clash', { course: formatCourseName(meeting.course), details }),
    isWarning: true,
    target: meeting,
  };
}

function findLastBefore(following: Meeting, meetings: Meeting[]): Meeting | null {
  return findLatestEnding(meetings.filter(({ end }) => end <= following.start));
}

export function listClassHints(schedule: Schedule, status: ClassStatus, now: Instant): Hint[] {
  const { meeting, previous, following, overlapping } = status;
  const hints: (Hint | null)[] = overlapping.map(other => getOverlapHint(schedule, other));

  if (status.kind === 'inClass') {
    hints.push(getBreakHint(meeting, now));
    if (following)
      hints.push(
        getFollowingHint(schedule, following),
        getCampusChangeHint(
          schedule,
          findLastBefore(following, [meeting, ...overlapping]) ?? meeting,
          following,
        ),
      );
  } else if (previous) {
    hints.push(
      getCampusChangeHint(schedule, previous, meeting) ??
        getRoomChangeHint(schedule, previous, meeting),
    );
  } else {
    hints.push(getArrivalHint(schedule, meeting));
  }
  if (meeting.rooms.length === 0)
    hints.push({ icon: 'help-circle-outline', text: t('today.hint.roomUndecided') });
  return hints.filter(hint => hint !== null);
}
