import {
  addDays,
  areOverlapping,
  getWeekday,
  toClockTime,
  toDayInterval,
  toInstant,
  type DateRange,
  type Instant,
  type SchoolDate,
} from '@nextbell/contract';
import { t } from 'i18next';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { destinations } from '@/shared/navigation/destinations';
import { formatCourseName, formatVenue } from '@/shared/schedule/format';
import { isActiveMeeting, listMeetings } from '@/shared/schedule/meetings';
import type { Reminder } from '@/shared/schedule/reminder';
import type { PlanData } from './planData';
import { isTypeEnabled, type ReminderSettings } from './settings';
import { reminderTypes } from './types';

const MAX_LINE_COUNT = 8;

interface Summary extends DateRange {
  typeId: 'morningDigest' | 'tomorrowPreview' | 'sundayPreview';
  fireAt: Instant;
}

/** A range with no class and no dated item gets no reminder. */
function planSummary(
  { schedule, datedItems }: PlanData,
  { typeId, fireAt, ...range }: Summary,
): Reminder[] {
  const interval = toDayInterval(range.startDate, range.endDate);
  const meetings = listMeetings(schedule, range).filter(isActiveMeeting);
  const itemTitles = datedItems
    .filter(item => item.interval && areOverlapping(item.interval, interval))
    .map(item => item.title);
  if (meetings.length === 0 && itemTitles.length === 0) return [];

  const isWeek = typeId === 'sundayPreview';
  const meetingLines = (isWeek ? meetings.slice(0, 1) : meetings).map(meeting => {
    const line = joinDetails(
      `${toClockTime(meeting.start)} ${formatCourseName(meeting.course)}`,
      formatVenue(schedule, meeting),
    );
    return isWeek
      ? t('reminders.message.firstClass', {
          weekday: formatDate(meeting.date, 'shortWeekday'),
          line,
        })
      : line;
  });
  return [
    {
      id: `${typeId}/${range.startDate}`,
      type: reminderTypes[typeId],
      title: t(`reminders.message.${typeId}`, {
        classes:
          meetings.length > 0
            ? t('reminders.message.classCount', { count: meetings.length })
            : t('reminders.message.noClasses'),
      }),
      body: [...meetingLines, ...new Set(itemTitles)].slice(0, MAX_LINE_COUNT).join('\n'),
      path: destinations.today.path,
      fireAt,
    },
  ];
}

/** The summaries that fire on `date`. */
export function planSummaryReminders(
  data: PlanData,
  settings: ReminderSettings,
  date: SchoolDate,
): Reminder[] {
  const tomorrow = addDays(date, 1);
  const eveningAt = toInstant(date, settings.eveningTime);
  const summaries: Summary[] = [
    {
      typeId: 'morningDigest',
      fireAt: toInstant(date, settings.morningTime),
      startDate: date,
      endDate: date,
    },
    { typeId: 'tomorrowPreview', fireAt: eveningAt, startDate: tomorrow, endDate: tomorrow },
  ];
  if (getWeekday(date) === 7)
    summaries.push({
      typeId: 'sundayPreview',
      fireAt: eveningAt,
      startDate: tomorrow,
      endDate: addDays(date, 7),
    });
  return summaries
    .filter(summary => isTypeEnabled(settings, reminderTypes[summary.typeId]))
    .flatMap(summary => planSummary(data, summary));
}
