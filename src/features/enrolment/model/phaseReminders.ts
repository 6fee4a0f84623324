import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  toClockTime,
  toInstant,
  toSchoolDate,
  type Instant,
} from '@nextbell/contract';
import { t } from 'i18next';
import { buildPath } from '@/shared/navigation/link';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';
import type { Phase } from './phases';

const EVENING_REMINDER_TIME = '20:00';
const MORNING_REMINDER_TIME = '08:00';
const OPENING_LEAD_MS = 10 * MINUTE_MS;
const CLOSING_LEAD_MS = 3 * HOUR_MS;

export const phaseReminderType: ReminderType = {
  id: 'enrolment',
  titleKey: 'enrolment.reminder.title',
  descriptionKey: 'enrolment.reminder.description',
  icon: 'list-circle-outline',
  tone: 'orange',
  isOnByDefault: true,
};

/** A source that gives only dates bounds the phase at midnight, which is not its real time. */
function isTimeKnown(instant: Instant): boolean {
  return toClockTime(instant) !== '00:00';
}

export function listPhaseReminders({ id, kind, start, end }: Phase): Reminder[] {
  const stages = [
    {
      stage: 'eve',
      instant: start,
      fireAt: toInstant(addDays(toSchoolDate(start), -1), EVENING_REMINDER_TIME),
    },
    { stage: 'opening', instant: start, fireAt: start - OPENING_LEAD_MS },
    isTimeKnown(end)
      ? ({ stage: 'closing', instant: end, fireAt: end - CLOSING_LEAD_MS } as const)
      : ({
          stage: 'lastDay',
          instant: end,
          fireAt: toInstant(toSchoolDate(end - 1), MORNING_REMINDER_TIME),
        } as const),
  ] as const;
  return stages
    .filter(({ stage }) => stage !== 'opening' || isTimeKnown(start))
    .filter(({ stage, fireAt }) => stage !== 'closing' || fireAt > start)
    .map(({ stage, instant, fireAt }) => ({
      id: `enrolment/${id}/${stage}/${fireAt}`,
      type: phaseReminderType,
      title: t(`enrolment.phase.${kind}`),
      body: t(`enrolment.reminder.${stage}`, { time: toClockTime(instant) }),
      path: buildPath({ id: 'enrolment' }),
      fireAt,
    }));
}
