import { useEffect } from 'react';

const BATCH_SIZE = 100;
const START_DELAY_MS = 100;

/** Calls `processItem` for each item, yielding to input between batches. Both must keep their identity. */
export function useBackgroundBatches<Item>(
  items: readonly Item[] | undefined,
  processItem: (item: Item) => unknown,
): void {
  useEffect(() => {
    let timer = setTimeout(() => processBatch([...(items ?? [])]), START_DELAY_MS);

    function processBatch(remainingItems: Item[]): void {
      for (const item of remainingItems.splice(-BATCH_SIZE)) processItem(item);
      if (remainingItems.length > 0) timer = setTimeout(() => processBatch(remainingItems), 0);
    }

    return () => clearTimeout(timer);
  }, [items, processItem]);
}
