import { TodayScreen } from '@/features/today/screens/TodayScreen';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const dailyScreens = {
  // The only screen that launch evaluates.
  today: TodayScreen,
  campus: createLazyComponent(
    async () => (await import('@/features/campus/screens/CampusScreen')).CampusScreen,
  ),
  transit: createLazyComponent(
    async () => (await import('@/features/transit/screens/TransitScreen')).TransitScreen,
  ),
  weather: createLazyComponent(
    async () => (await import('@/features/weather/screens/WeatherScreen')).WeatherScreen,
  ),
  arrange: createLazyComponent(
    async () => (await import('@/features/today/screens/ArrangeScreen')).ArrangeScreen,
  ),
  coursePicker: createLazyComponent(
    async () => (await import('@/features/schedule/screens/CoursePickerScreen')).CoursePickerScreen,
  ),
  settings: createLazyComponent(
    async () => (await import('@/features/settings/screens/SettingsScreen')).SettingsScreen,
  ),
  reminders: createLazyComponent(
    async () => (await import('@/features/reminders/screens/RemindersScreen')).RemindersScreen,
  ),
  commute: createLazyComponent(
    async () => (await import('@/features/commute/screens/CommuteScreen')).CommuteScreen,
  ),
};
