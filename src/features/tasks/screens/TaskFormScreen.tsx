import type { ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { taskCollection, taskSchema, useSyncedItems } from '@/shared/sync';
import { EditorLoader } from '../components/EditorLoader';
import { TaskForm } from '../components/TaskForm';

export function TaskFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, courseId } = useDestinationParams();
  const defaultCourseId = taskSchema.shape.courseId.safeParse(courseId).data;
  return (
    <EditorLoader key={id} title={t('tasks.edit')} items={useSyncedItems(taskCollection)} id={id}>
      {task => <TaskForm task={task} defaultCourseId={defaultCourseId} />}
    </EditorLoader>
  );
}
