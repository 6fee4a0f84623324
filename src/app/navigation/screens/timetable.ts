import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const timetableScreens = {
  timetable: createLazyComponent(
    async () => (await import('@/features/timetable/screens/TimetableScreen')).TimetableScreen,
  ),
  course: createLazyComponent(
    async () => (await import('@/features/course/screens/CourseScreen')).CourseScreen,
  ),
  textbooks: createLazyComponent(
    async () => (await import('@/features/course/screens/TextbooksScreen')).TextbooksScreen,
  ),
  calendar: createLazyComponent(
    async () => (await import('@/features/calendar/screens/CalendarScreen')).CalendarScreen,
  ),
  calendarExport: createLazyComponent(
    async () =>
      (await import('@/features/timetable/screens/CalendarExportScreen')).CalendarExportScreen,
  ),
  timetableImage: createLazyComponent(
    async () =>
      (await import('@/features/timetable/screens/TimetableImageScreen')).TimetableImageScreen,
  ),
};
