import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const libraryScreens = {
  rooms: createLazyComponent(
    async () => (await import('@/features/rooms/screens/RoomsScreen')).RoomsScreen,
  ),
};
