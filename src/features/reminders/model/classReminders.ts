import {
  HOUR_MS,
  isInInterval,
  MINUTE_MS,
  toClockTime,
  type Instant,
  type SchoolDate,
} from '@nextbell/contract';
import { t } from 'i18next';
import { getCommuteMinutes } from '@/features/commute';
import { getRainPercent, isRainLikely, listTrips } from '@/features/weather';
import { formatMinutes, formatTimeRange, joinDetails } from '@/shared/i18n/format';
import { destinations } from '@/shared/navigation/destinations';
import { formatBuildingName, formatCourseName, formatVenue } from '@/shared/schedule/format';
import { listActiveMeetingsOn } from '@/shared/schedule/meetings';
import type { Reminder } from '@/shared/schedule/reminder';
import type { Meeting } from '@/shared/schedule/types';
import type { PlanData } from './planData';
import type { ReminderSettings } from './settings';
import { reminderTypes } from './types';

const LEAVE_MARGIN_MS = 10 * MINUTE_MS;
const RAIN_MARGIN_MS = 15 * MINUTE_MS;
const RAIN_GEAR_LEAD_MS = HOUR_MS;

function listUnmutedMeetings(
  { schedule, mutedCourseIds, pauses }: PlanData,
  date: SchoolDate,
): Meeting[] {
  return listActiveMeetingsOn(schedule, date).filter(
    meeting =>
      !mutedCourseIds.includes(meeting.course.id) &&
      !pauses.some(pause => isInInterval(meeting.start, pause)),
  );
}

export function planClassReminders(
  data: PlanData,
  { classLeadMinutes }: ReminderSettings,
  date: SchoolDate,
): Reminder[] {
  return listUnmutedMeetings(data, date).map(meeting => ({
    id: `class/${meeting.id}/${meeting.start}`,
    type: reminderTypes.class,
    title: t('reminders.message.class', {
      course: formatCourseName(meeting.course),
      time: toClockTime(meeting.start),
    }),
    body: joinDetails(
      formatVenue(data.schedule, meeting),
      formatBuildingName(data.schedule.campusData, meeting),
      formatTimeRange(meeting),
    ),
    path: destinations.today.path,
    fireAt: meeting.start - classLeadMinutes * MINUTE_MS,
  }));
}

export function planLeaveHomeReminder(data: PlanData, date: SchoolDate): Reminder[] {
  const { schedule, commute, forecasts } = data;
  const [first] = listUnmutedMeetings(data, date);
  const travelMinutes = first && getCommuteMinutes(schedule.campusData, commute, first.campusId);
  if (!travelMinutes) return [];

  const dryLeaveAt: Instant = first.start - travelMinutes * MINUTE_MS - LEAVE_MARGIN_MS;
  const isRainy = isRainLikely({
    rainPercent: getRainPercent(forecasts?.[first.campusId], {
      start: dryLeaveAt,
      end: first.start,
    }),
  });
  const values = {
    course: formatCourseName(first.course),
    time: toClockTime(first.start),
    duration: formatMinutes(travelMinutes),
  };
  return [
    {
      id: `leaveHome/${first.start}`,
      type: reminderTypes.leaveHome,
      title: t(isRainy ? 'reminders.message.leaveEarly' : 'reminders.message.leave'),
      body: t('reminders.message.leaveBody', values),
      path: destinations.today.path,
      fireAt: dryLeaveAt - (isRainy ? RAIN_MARGIN_MS : 0),
      // A forecast that turns rainy just before leaving must not move the reminder into the past.
      deliverUntil: dryLeaveAt,
    },
  ];
}

export function planRainGearReminder(
  { schedule, commute, forecasts }: PlanData,
  date: SchoolDate,
): Reminder[] {
  const trips = listTrips(schedule, commute, forecasts, date);
  const [outbound] = trips;
  const rainyTrip = trips.find(isRainLikely);
  if (!outbound || !rainyTrip) return [];
  return [
    {
      id: `rainGear/${date}`,
      type: reminderTypes.rainGear,
      title: t('weather.takeUmbrella'),
      body: t(`weather.rain.${rainyTrip.kind}`),
      path: destinations.weather.path,
      fireAt: outbound.start - RAIN_GEAR_LEAD_MS,
      deliverUntil: outbound.start,
    },
  ];
}
