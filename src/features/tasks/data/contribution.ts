import { MINUTE_MS, toSchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import { formatDateTime, joinDetails } from '@/shared/i18n/format';
import { buildPath } from '@/shared/navigation/link';
import type { Contribution } from '@/shared/schedule/contribution';
import type { DatedItem } from '@/shared/schedule/datedItem';
import { defineItemSource, type ItemSource } from '@/shared/schedule/itemSource';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';
import type { Schedule } from '@/shared/schedule/types';
import { listSyncedItems, taskCollection, type Task } from '@/shared/sync';
import { formatTaskCourse } from '../model/format';

const taskReminderType: ReminderType = {
  id: 'task',
  titleKey: 'tasks.reminders.typeTitle',
  descriptionKey: 'tasks.reminders.typeHint',
  icon: 'checkbox-outline',
  tone: 'green',
  isOnByDefault: true,
};

function createOpenTaskSource<Item>(
  mapTask: (task: Task, schedule: Schedule) => Item | Item[],
): ItemSource<Item> {
  return defineItemSource(
    () => ({ tasks: taskCollection.record }),
    ({ tasks }, schedule) =>
      listSyncedItems(tasks)
        .filter(task => task.state === 'open')
        .flatMap(task => mapTask(task, schedule)),
  );
}

function toDatedItem(task: Task, schedule: Schedule): DatedItem {
  return {
    id: `task/${task.id}`,
    kind: 'task',
    title: task.title,
    source: formatTaskCourse(schedule, task) ?? t('tasks.task'),
    interval: { start: task.due, end: task.due + MINUTE_MS },
    leadDays: 2,
    link: { id: 'taskForm', params: { id: task.id } },
    icon: 'document-text-outline',
    tone: 'green',
  };
}

function planTaskReminders(task: Task, schedule: Schedule): Reminder[] {
  return task.reminders.map(fireAt => ({
    id: `task/${task.id}/${fireAt}`,
    type: taskReminderType,
    title: task.title,
    body: joinDetails(
      t('tasks.reminders.due', { time: formatDateTime(task.due, toSchoolDate(fireAt)) }),
      formatTaskCourse(schedule, task),
    ),
    path: buildPath({ id: 'tasks' }),
    fireAt,
  }));
}

export const taskContribution: Contribution = {
  datedItems: createOpenTaskSource(toDatedItem),
  reminders: {
    titleKey: 'tasks.title',
    types: [taskReminderType],
    source: createOpenTaskSource(planTaskReminders),
  },
};
