import { useRuntime } from '../runtime/RuntimeContext';
import { useToday } from '../runtime/useNow';
import { useRecords } from '../storage/useRecord';
import type { ItemSource } from './itemSource';
import type { Schedule } from './types';

/** Re-renders when one of the source's records changes. */
export function useItems<Item>(source: ItemSource<Item>, schedule: Schedule): readonly Item[] {
  const { records } = useRuntime();
  useRecords<unknown[]>(source.listRecords(schedule));
  return source.listItems(records, schedule, useToday());
}
