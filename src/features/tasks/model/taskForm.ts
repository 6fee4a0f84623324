import {
  addDays,
  clockTimeSchema,
  instantSchema,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toClockTime,
  toInstant,
  toSchoolDate,
  type Instant,
} from '@nextbell/contract';
import * as z from 'zod/mini';
import { sortBy } from '@/shared/collections';
import { findNextMeeting } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { taskSchema, type Task } from '@/shared/sync';

const END_OF_DAY = '23:59';
export const REMINDER_LEAD_MINUTES = [
  0,
  60,
  180,
  MINUTES_PER_DAY,
  3 * MINUTES_PER_DAY,
  7 * MINUTES_PER_DAY,
];

const reminderChoiceSchema = z.object({
  /** These reminders move with the due time. */
  leadMinutes: z.array(z.int()),
  fixedTimes: z.array(instantSchema),
});
export type ReminderChoice = z.infer<typeof reminderChoiceSchema>;

export const taskFormSchema = z.object({
  title: taskSchema.shape.title,
  /** Empty for no course. */
  courseId: z.string(),
  date: z.string().check(z.refine(date => instantSchema.safeParse(toInstant(date)).success)),
  time: clockTimeSchema,
  reminders: reminderChoiceSchema,
});
export type TaskFormValues = z.infer<typeof taskFormSchema>;

type TaskFields = Pick<Task, 'title' | 'courseId' | 'due' | 'reminders'>;

export interface DueChoice {
  id: 'nextClass' | 'today' | 'tomorrow' | 'nextWeek';
  due: Instant;
}

function getEndOfDay(now: Instant, dayOffset: number): Instant {
  return toInstant(addDays(toSchoolDate(now), dayOffset), END_OF_DAY);
}

/** `nextClass` is the next class of `courseId`, or of any course if that is empty. */
export function listDueChoices(schedule: Schedule, courseId: string, now: Instant): DueChoice[] {
  const nextMeeting = findNextMeeting(schedule, now, courseId);
  const choices: DueChoice[] = [
    { id: 'today', due: getEndOfDay(now, 0) },
    { id: 'tomorrow', due: getEndOfDay(now, 1) },
    { id: 'nextWeek', due: getEndOfDay(now, 7) },
  ];
  return nextMeeting ? [...choices, { id: 'nextClass', due: nextMeeting.start }] : choices;
}

export function createBlankTask(id: string, courseId: string | undefined, now: Instant): Task {
  const due = getEndOfDay(now, 0);
  return { id, courseId, title: '', due, reminders: [], state: 'open', source: 'user' };
}

/** In time order, without duplicates. */
export function listReminderTimes(
  { leadMinutes, fixedTimes }: ReminderChoice,
  due: Instant,
): Instant[] {
  const times = new Set([...leadMinutes.map(minutes => due - minutes * MINUTE_MS), ...fixedTimes]);
  return sortBy([...times], time => time);
}

function toReminderChoice(times: Instant[], due: Instant): ReminderChoice {
  const getLeadMinutes = (time: Instant): number => (due - time) / MINUTE_MS;
  return {
    leadMinutes: times
      .map(getLeadMinutes)
      .filter(minutes => REMINDER_LEAD_MINUTES.includes(minutes)),
    fixedTimes: times.filter(time => !REMINDER_LEAD_MINUTES.includes(getLeadMinutes(time))),
  };
}

export function toTaskFormValues({
  title,
  courseId = '',
  due,
  reminders,
}: TaskFields): TaskFormValues {
  return {
    title,
    courseId,
    date: toSchoolDate(due),
    time: toClockTime(due),
    reminders: toReminderChoice(reminders, due),
  };
}

export function toTaskFields({
  title,
  courseId,
  date,
  time,
  reminders,
}: TaskFormValues): TaskFields {
  const due = toInstant(date, time);
  return {
    title,
    courseId: courseId || undefined,
    due,
    reminders: listReminderTimes(reminders, due),
  };
}
