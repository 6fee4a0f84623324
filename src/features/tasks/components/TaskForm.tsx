import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { EditorScreen } from '@/shared/design-system/EditorScreen';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { changeSyncedItem, createItemId, taskCollection, type Task } from '@/shared/sync';
import { deleteTask } from '../data/tasks';
import {
  createBlankTask,
  taskFormSchema,
  toTaskFields,
  toTaskFormValues,
  type TaskFormValues,
} from '../model/taskForm';
import { TaskDetailFields } from './TaskDetailFields';

interface TaskFormProps {
  /** Null adds a task. */
  task: Task | null;
  defaultCourseId?: string;
}

export function TaskForm({ task, defaultCourseId }: TaskFormProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const now = useNow();
  const [initialTask] = useState(
    () => task ?? createBlankTask(createItemId(), defaultCourseId, now),
  );
  const formOptions = {
    resolver: standardSchemaResolver(taskFormSchema),
    defaultValues: toTaskFormValues(initialTask),
  };

  function saveTask(values: TaskFormValues): Promise<void> {
    return changeSyncedItem(runtime, taskCollection, initialTask.id, current => ({
      ...(current ?? initialTask),
      ...toTaskFields(values),
    }));
  }

  return (
    <EditorScreen
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      formOptions={formOptions}
      onSave={saveTask}
      actions={[
        task !== null && {
          variant: 'danger',
          icon: 'trash-outline',
          label: t('tasks.delete'),
          run: () => deleteTask(runtime, task),
        },
      ]}
    >
      {form => (
        <>
          <FormTextField
            control={form.control}
            name="title"
            label={t('tasks.form.title')}
            placeholder={t('tasks.form.titleExample')}
            autoFocus={!task}
            returnKeyType="done"
          />
          <Deferred>
            <TaskDetailFields form={form} />
          </Deferred>
        </>
      )}
    </EditorScreen>
  );
}
