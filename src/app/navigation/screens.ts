import type { ComponentType } from 'react';
import { TodayScreen } from '@/features/today/screens/TodayScreen';
import type { DestinationId } from '@/shared/navigation/destinations';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const SignInScreen = createLazyComponent(
  async () => (await import('@/features/auth/screens/SignInScreen')).SignInScreen,
);

/** Today is the only screen that launch evaluates. */
export const screens: Record<DestinationId, ComponentType> = {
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
  reminders: createLazyComponent(
    async () => (await import('@/features/reminders/screens/RemindersScreen')).RemindersScreen,
  ),
  commute: createLazyComponent(
    async () => (await import('@/features/commute/screens/CommuteScreen')).CommuteScreen,
  ),
  settings: createLazyComponent(
    async () => (await import('@/features/settings/screens/SettingsScreen')).SettingsScreen,
  ),
  coursePicker: createLazyComponent(
    async () => (await import('@/features/schedule/screens/CoursePickerScreen')).CoursePickerScreen,
  ),
};
