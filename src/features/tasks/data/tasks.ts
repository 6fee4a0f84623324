import type { SchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import { useMemo } from 'react';
import { sortBy } from '@/shared/collections';
import { showToast } from '@/shared/design-system/toast';
import { formatDate } from '@/shared/i18n/format';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import {
  deleteSyncedItem,
  patchSyncedItem,
  saveSyncedItem,
  taskCollection,
  useSyncedItems,
  type Task,
} from '@/shared/sync';
import { getMovedFields } from '../model/moveTask';

const selectOpenTasks = memoizeByKey((tasks: readonly Task[]) =>
  sortBy(
    tasks.filter(task => task.state === 'open'),
    task => task.due,
  ),
);

/** Soonest first. */
export function useOpenTasks(): Task[] {
  const tasks = useSyncedItems(taskCollection);
  return useMemo(() => (tasks ? selectOpenTasks(tasks) : []), [tasks]);
}

export async function toggleTask(runtime: Runtime, { id, state }: Task): Promise<void> {
  await patchSyncedItem(runtime, taskCollection, id, { state: state === 'open' ? 'done' : 'open' });
  showToast({
    message: t(state === 'open' ? 'tasks.toast.done' : 'tasks.toast.reopened'),
    undo: () => patchSyncedItem(runtime, taskCollection, id, { state }),
  });
}

export async function moveTask(runtime: Runtime, task: Task, date: SchoolDate): Promise<void> {
  const { id, due, reminders } = task;
  await patchSyncedItem(runtime, taskCollection, id, getMovedFields(task, date));
  showToast({
    message: t('tablet.tasks.moved', { date: formatDate(date) }),
    undo: () => patchSyncedItem(runtime, taskCollection, id, { due, reminders }),
  });
}

export async function deleteTask(runtime: Runtime, task: Task): Promise<void> {
  await deleteSyncedItem(runtime, taskCollection, task.id);
  showToast({
    message: t('tasks.toast.deleted'),
    undo: () => saveSyncedItem(runtime, taskCollection, task),
  });
}
