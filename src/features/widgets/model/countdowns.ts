import { HOUR_MS, MINUTE_MS, toClockTime } from '@nextbell/contract';
import { t } from 'i18next';
import type { Countdown } from '@/device/timeline';
import { formatSubject, getEndTime, type Timer } from '@/features/timer';
import { formatCourseName, formatVenue } from '@/shared/schedule/format';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import { buildUrl, type TimelineItem } from './entries';
import { hasKnownTime } from './studyEntries';

export const CLASS_LEAD_MS = 30 * MINUTE_MS;
export const EXAM_LEAD_MS = 3 * HOUR_MS;

/** Two per meeting: to its start, once the previous meeting has ended, and then to its end. */
export function listClassCountdowns(schedule: Schedule, meetings: readonly Meeting[]): Countdown[] {
  return meetings.flatMap((meeting, index) => {
    const content = {
      countsUp: false,
      title: formatCourseName(meeting.course),
      detail: formatVenue(schedule, meeting),
      url: buildUrl({ id: 'today' }),
    };
    const previousEnd = meetings[index - 1]?.end ?? 0;
    return [
      {
        ...content,
        id: `classStart/${meeting.id}`,
        start: Math.max(meeting.start - CLASS_LEAD_MS, previousEnd),
        end: meeting.start,
        heading: t('widgets.countdowns.startsAt', { time: toClockTime(meeting.start) }),
      },
      {
        ...content,
        id: `classEnd/${meeting.id}`,
        start: meeting.start,
        end: meeting.end,
        heading: t('timer.endsAt', { time: toClockTime(meeting.end) }),
      },
    ];
  });
}

export function listExamCountdowns(exams: readonly TimelineItem[]): Countdown[] {
  return exams.filter(hasKnownTime).map(({ id, start, title, detail }) => ({
    id,
    start: start - EXAM_LEAD_MS,
    end: start,
    countsUp: false,
    heading: t('widgets.countdowns.startsAt', { time: toClockTime(start) }),
    title,
    detail,
    url: buildUrl({ id: 'exams' }),
  }));
}

export function listTimerCountdowns(timer: Timer | null): Countdown[] {
  const end = timer && getEndTime(timer);
  if (!timer || end === null) return [];
  const countsUp = timer.mode === 'stopwatch';
  return [
    {
      id: `timer/${timer.id}`,
      // Excludes pauses, so that the time since `start` is the elapsed time.
      start: end - timer.targetMs,
      end,
      countsUp,
      heading: t(`timer.modes.${timer.mode}`),
      title: formatSubject(timer.subject),
      detail: countsUp ? t('timer.running') : t('timer.endsAt', { time: toClockTime(end) }),
      url: buildUrl({ id: 'timer' }),
    },
  ];
}
