import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const studyScreens = {
  tasks: createLazyComponent(
    async () => (await import('@/features/tasks/screens/TasksScreen')).TasksScreen,
  ),
  taskForm: createLazyComponent(
    async () => (await import('@/features/tasks/screens/TaskFormScreen')).TaskFormScreen,
  ),
  exams: createLazyComponent(
    async () => (await import('@/features/exams/screens/ExamsScreen')).ExamsScreen,
  ),
  examForm: createLazyComponent(
    async () => (await import('@/features/exams/screens/ExamFormScreen')).ExamFormScreen,
  ),
  deadlines: createLazyComponent(
    async () => (await import('@/features/deadlines/screens/DeadlinesScreen')).DeadlinesScreen,
  ),
};
