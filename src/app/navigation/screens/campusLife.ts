import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const campusLifeScreens = {
  news: createLazyComponent(
    async () => (await import('@/features/news/screens/NewsScreen')).NewsScreen,
  ),
  article: createLazyComponent(
    async () => (await import('@/features/news/screens/ArticleScreen')).ArticleScreen,
  ),
  forms: createLazyComponent(
    async () => (await import('@/features/news/screens/FormsScreen')).FormsScreen,
  ),
  events: createLazyComponent(
    async () => (await import('@/features/events/screens/EventsScreen')).EventsScreen,
  ),
  event: createLazyComponent(
    async () => (await import('@/features/events/screens/EventScreen')).EventScreen,
  ),
  jobs: createLazyComponent(
    async () => (await import('@/features/jobs/screens/JobsScreen')).JobsScreen,
  ),
  job: createLazyComponent(
    async () => (await import('@/features/jobs/screens/JobScreen')).JobScreen,
  ),
  lostFound: createLazyComponent(
    async () => (await import('@/features/lost-found/screens/LostFoundScreen')).LostFoundScreen,
  ),
  clubs: createLazyComponent(
    async () => (await import('@/features/clubs/screens/ClubsScreen')).ClubsScreen,
  ),
  department: createLazyComponent(
    async () => (await import('@/features/department/screens/DepartmentScreen')).DepartmentScreen,
  ),
  teacher: createLazyComponent(
    async () => (await import('@/features/department/screens/TeacherScreen')).TeacherScreen,
  ),
  freshman: createLazyComponent(
    async () => (await import('@/features/freshman/screens/FreshmanScreen')).FreshmanScreen,
  ),
};
