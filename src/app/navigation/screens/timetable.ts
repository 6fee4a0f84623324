import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const timetableScreens = {
  course: createLazyComponent(
    async () => (await import('@/features/course/screens/CourseScreen')).CourseScreen,
  ),
};
