import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export { FreeRoomWarnings } from './components/FreeRoomWarnings';
export { useFreeRooms, type FreeRooms } from './data/useFreeRooms';
export { useGapSuggestions, type GapProps } from './data/useGapSuggestions';
export type { FreeRoom } from './model/freeRooms';

export const GapSheet = createLazyComponent(
  async () => (await import('./components/GapSheet')).GapSheet,
);
