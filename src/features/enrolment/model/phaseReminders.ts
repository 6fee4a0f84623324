import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  toClockTime,
  toInstant,
  toSchoolDate,
} from '@nextbell/contract';
import { t } from 'i18next';
import { buildPath } from '@/shared/navigation/link';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';
import type { Phase } from './phases';

const EVENING_REMINDER_TIME = '20:00';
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

export function listPhaseReminders({ id, kind, start, end }: Phase): Reminder[] {
  const stages = [
    {
      stage: 'eve',
      instant: start,
      fireAt: toInstant(addDays(toSchoolDate(start), -1), EVENING_REMINDER_TIME),
    },
    { stage: 'opening', instant: start, fireAt: start - OPENING_LEAD_MS },
    { stage: 'closing', instant: end, fireAt: end - CLOSING_LEAD_MS },
  ] as const;
  // A source that gives only dates starts the phase at midnight, which is not its real opening time.
  const hasOpeningTime = toClockTime(start) !== '00:00';
  return stages
    .filter(({ stage }) => stage !== 'opening' || hasOpeningTime)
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
