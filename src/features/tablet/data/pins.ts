import { useMemo } from 'react';
import type { DestinationId } from '@/shared/navigation/destinations';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { cardCollection, changeSyncedItem, useSyncedItem } from '@/shared/sync';
import { DEFAULT_PIN_IDS, listKnownPins, updatePinOrder } from '../model/pins';

const PIN_LIST_ID = 'sidebarPins';

/** Not `useCardList`, which cannot tell an unedited list from one whose pins were all removed. */
export function usePinIds(): DestinationId[] {
  const list = useSyncedItem(cardCollection, PIN_LIST_ID);
  return useMemo(
    () => (list === undefined ? [] : listKnownPins(list?.order ?? DEFAULT_PIN_IDS)),
    [list],
  );
}

export function setPinned(runtime: Runtime, id: string, isPinned: boolean): Promise<void> {
  return changeSyncedItem(runtime, cardCollection, PIN_LIST_ID, list => ({
    id: PIN_LIST_ID,
    order: updatePinOrder(list?.order ?? DEFAULT_PIN_IDS, id, isPinned),
    hiddenIds: [],
  }));
}
