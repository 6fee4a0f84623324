import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const recordsScreens = {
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
