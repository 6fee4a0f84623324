import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export { AddTaskButton } from './components/AddTaskButton';
export { EditorLoader } from './components/EditorLoader';
export { CourseChoiceRow, DateRow } from './components/EditorRows';
export { taskContribution } from './data/contribution';
export { useOpenTasks } from './data/tasks';

export const CourseTasks = createLazyComponent(
  async () => (await import('./components/CourseTasks')).CourseTasks,
);
