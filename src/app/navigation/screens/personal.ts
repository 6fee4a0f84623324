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
};
