import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const recordsScreens = {
  records: createLazyComponent(
    async () => (await import('@/features/records/screens/RecordsScreen')).RecordsScreen,
  ),
  attendance: createLazyComponent(
    async () => (await import('@/features/attendance/screens/AttendanceScreen')).AttendanceScreen,
  ),
  leave: createLazyComponent(
    async () => (await import('@/features/leave/screens/LeaveScreen')).LeaveScreen,
  ),
  leaveForm: createLazyComponent(
    async () => (await import('@/features/leave/screens/LeaveFormScreen')).LeaveFormScreen,
  ),
  sickLeave: createLazyComponent(
    async () => (await import('@/features/leave/screens/SickLeaveScreen')).SickLeaveScreen,
  ),
  documents: createLazyComponent(
    async () => (await import('@/features/documents/screens/DocumentsScreen')).DocumentsScreen,
  ),
  grades: createLazyComponent(
    async () => (await import('@/features/grades/screens/GradesScreen')).GradesScreen,
  ),
  gradeAnalysis: createLazyComponent(
    async () => (await import('@/features/grades/screens/GradeAnalysisScreen')).GradeAnalysisScreen,
  ),
  targetAverage: createLazyComponent(
    async () => (await import('@/features/grades/screens/TargetAverageScreen')).TargetAverageScreen,
  ),
  courseEstimate: createLazyComponent(
    async () =>
      (await import('@/features/grades/screens/CourseEstimateScreen')).CourseEstimateScreen,
  ),
  graduation: createLazyComponent(
    async () => (await import('@/features/graduation/screens/GraduationScreen')).GraduationScreen,
  ),
  graduationCourses: createLazyComponent(
    async () =>
      (await import('@/features/graduation/screens/CountedCoursesScreen')).CountedCoursesScreen,
  ),
  graduationRules: createLazyComponent(
    async () => (await import('@/features/graduation/screens/RulesScreen')).RulesScreen,
  ),
};
