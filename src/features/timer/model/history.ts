import { instantSchema, intervalSchema, type Instant } from '@nextbell/contract';
import * as z from 'zod/mini';
import { sortBy } from '@/shared/collections';
import {
  listElapsedIntervals,
  studyModeSchema,
  studySubjectSchema,
  sumDurations,
  type Timer,
} from './timer';

/** A shorter session is taken to be an accidental start. */
const MIN_SESSION_SECONDS = 60;

export const studySessionSchema = z.object({
  /** The id of the timer that produced it. */
  id: z.string(),
  mode: studyModeSchema,
  subject: studySubjectSchema,
  start: instantSchema,
  /** Excludes pauses. */
  seconds: z.int(),
  intervals: z.array(intervalSchema),
});
export type StudySession = z.infer<typeof studySessionSchema>;

export interface StudyHistory {
  sessionById: ReadonlyMap<string, StudySession>;
  timer: Timer | null;
}

/** Null for a break, and for less than `MIN_SESSION_SECONDS`. */
export function toSession(timer: Timer, now: Instant): StudySession | null {
  const { id, mode, subject } = timer;
  const intervals = listElapsedIntervals(timer, now);
  const seconds = Math.floor(sumDurations(intervals) / 1000);
  if (mode === 'break' || !intervals[0] || seconds < MIN_SESSION_SECONDS) return null;
  return { id, mode, subject, start: intervals[0].start, seconds, intervals };
}

/** Newest first. Includes the current timer, which is stored only when it is stopped or replaced. */
export function listStudySessions(
  { sessionById, timer }: StudyHistory,
  now: Instant,
): StudySession[] {
  const current = timer && toSession(timer, now);
  const stored = [...sessionById.values()].filter(({ id }) => id !== current?.id);
  return sortBy(current ? [current, ...stored] : stored, ({ start }) => -start);
}
