import type { SchoolDate } from '@nextbell/contract';
import type { Task } from '@/shared/sync';
import { toTaskFields, toTaskFormValues } from './taskForm';

/** The fields that change when `task` moves to `date`, exactly as they would in its form. */
export function getMovedFields(task: Task, date: SchoolDate): Pick<Task, 'due' | 'reminders'> {
  const { due, reminders } = toTaskFields({ ...toTaskFormValues(task), date });
  return { due, reminders };
}
