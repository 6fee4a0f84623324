import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const personalScreens = {
  search: createLazyComponent(
    async () => (await import('@/features/search/screens/SearchScreen')).SearchScreen,
  ),
  features: createLazyComponent(
    async () => (await import('@/features/search/screens/FeaturesScreen')).FeaturesScreen,
  ),
  permissions: createLazyComponent(
    async () => (await import('@/features/settings/screens/PermissionsScreen')).PermissionsScreen,
  ),
  lock: createLazyComponent(
    async () => (await import('@/features/lock/screens/LockSettingsScreen')).LockSettingsScreen,
  ),
  theme: createLazyComponent(
    async () => (await import('@/features/settings/screens/ThemeScreen')).ThemeScreen,
  ),
  privacy: createLazyComponent(
    async () => (await import('@/features/settings/screens/PrivacyScreen')).PrivacyScreen,
  ),
  feedback: createLazyComponent(
    async () => (await import('@/features/settings/screens/FeedbackScreen')).FeedbackScreen,
  ),
  licenses: createLazyComponent(
    async () => (await import('@/features/settings/screens/LicensesScreen')).LicensesScreen,
  ),
};
