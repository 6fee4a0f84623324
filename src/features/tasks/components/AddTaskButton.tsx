import type { Instant } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { IconButton } from '@/shared/design-system/IconButton';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { taskCollection, useSyncedActions, useSyncedItem } from '@/shared/sync';
import { createSyllabusTask } from '../model/syllabusTask';

interface AddTaskButtonProps {
  course: ScheduledCourse;
  title: string;
  due: Instant;
}

/** Adds a syllabus item to the tasks in one tap, and afterwards opens that task. */
export function AddTaskButton({ course, title, due }: AddTaskButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { save, remove } = useSyncedActions(taskCollection);
  const task = createSyllabusTask(course.id, title, due);
  const storedTask = useSyncedItem(taskCollection, task.id);

  if (storedTask === undefined || task.title === '') return null;
  if (storedTask) {
    return (
      <IconButton
        icon="checkmark-circle"
        color="accent"
        label={t('tasks.editNamed', { title })}
        onPress={() => navigate('taskForm', { id: task.id })}
      />
    );
  }
  return (
    <IconButton
      icon="add-circle-outline"
      color="accent"
      label={t('tasks.addNamed', { title })}
      onPress={() =>
        runAction(save(task), { message: t('tasks.toast.added'), undo: () => remove(task.id) })
      }
    />
  );
}
