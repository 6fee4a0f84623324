import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const placesScreens = {
  map: createLazyComponent(
    async () => (await import('@/features/map/screens/MapScreen')).MapScreen,
  ),
};
