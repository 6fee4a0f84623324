import { MINUTE_MS, type Interval } from '@nextbell/contract';
import type { Task } from '@/shared/sync';

/** One pomodoro. A shorter gap gets no task. */
const MIN_WORK_MS = 25 * MINUTE_MS;

/** The most urgent task that can still get `MIN_WORK_MS` before it is due, or else the latest overdue one. */
export function findTaskForGap(tasksByDueTime: Task[], workInterval: Interval): Task | null {
  const earliestFinish = workInterval.start + MIN_WORK_MS;
  if (earliestFinish > workInterval.end) return null;
  return tasksByDueTime.find(({ due }) => due >= earliestFinish) ?? tasksByDueTime.at(-1) ?? null;
}
