import { useMemo } from 'react';
import { useHasPainted } from './useHasPainted';

/** The first `firstFrameCount` items until the first frame is on screen, and then all of them. */
export function useStagedItems<Item>(
  items: readonly Item[],
  firstFrameCount: number,
): readonly Item[] {
  const hasPainted = useHasPainted();
  return useMemo(
    () => (hasPainted ? items : items.slice(0, firstFrameCount)),
    [hasPainted, items, firstFrameCount],
  );
}
