import {
  HOUR_MS,
  instantSchema,
  intervalSchema,
  MINUTE_MS,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import { sumBy } from 'es-toolkit/math';
import * as z from 'zod/mini';

/** Ends a stopwatch that was left running. */
export const STOPWATCH_LIMIT_MS = 12 * HOUR_MS;
const SHORT_BREAK_MS = 5 * MINUTE_MS;
const LONG_BREAK_MS = 15 * MINUTE_MS;
const ROUNDS_PER_LONG_BREAK = 4;

export const studyModeSchema = z.enum(['pomodoro', 'stopwatch']);

/** Holds copies of the names, so that the history outlives the course and the task. */
export const studySubjectSchema = z.object({
  course: z.nullable(
    z.object({ id: z.string(), name: z.string(), nameEn: z.nullable(z.string()) }),
  ),
  task: z.nullable(z.object({ id: z.string(), title: z.string() })),
});
export type StudySubject = z.infer<typeof studySubjectSchema>;

/** Stores only instants, so it stays correct while the app is not running. */
export const timerSchema = z.object({
  id: z.string(),
  mode: z.enum([...studyModeSchema.options, 'break']),
  subject: studySubjectSchema,
  /** Counts consecutive pomodoros from 1. A break has the round that precedes it. */
  round: z.int(),
  targetMs: z.int(),
  /** The intervals that a pause has ended. */
  closedIntervals: z.array(intervalSchema),
  /** Null while paused. */
  resumedAt: z.nullable(instantSchema),
});
export type Timer = z.infer<typeof timerSchema>;
export type TimerPlan = Pick<Timer, 'mode' | 'subject' | 'round' | 'targetMs'>;
export type TimerStatus = 'running' | 'paused' | 'finished';

export function sumDurations(intervals: readonly Interval[]): number {
  return sumBy(intervals, ({ start, end }) => end - start);
}

/** When the timer reaches its target. Null while paused. */
export function getEndTime({ resumedAt, targetMs, closedIntervals }: Timer): Instant | null {
  return resumedAt === null ? null : resumedAt + targetMs - sumDurations(closedIntervals);
}

export function listElapsedIntervals(timer: Timer, now: Instant): Interval[] {
  const { resumedAt, closedIntervals } = timer;
  // `now` precedes `resumedAt` if the phone's clock was set back.
  if (resumedAt === null || now <= resumedAt) return closedIntervals;
  return [...closedIntervals, { start: resumedAt, end: Math.min(now, getEndTime(timer) ?? now) }];
}

export function getElapsedMs(timer: Timer, now: Instant): number {
  return sumDurations(listElapsedIntervals(timer, now));
}

export function getTimerStatus(timer: Timer, now: Instant): TimerStatus {
  const endTime = getEndTime(timer);
  if (endTime === null) return 'paused';
  return now >= endTime ? 'finished' : 'running';
}

export function pauseTimer(timer: Timer, now: Instant): Timer {
  if (getTimerStatus(timer, now) !== 'running') return timer;
  return { ...timer, closedIntervals: listElapsedIntervals(timer, now), resumedAt: null };
}

export function resumeTimer(timer: Timer, now: Instant): Timer {
  return timer.resumedAt === null ? { ...timer, resumedAt: now } : timer;
}

export function planBreak({ subject, round }: Timer): TimerPlan {
  const targetMs = round % ROUNDS_PER_LONG_BREAK === 0 ? LONG_BREAK_MS : SHORT_BREAK_MS;
  return { mode: 'break', subject, round, targetMs };
}
