import type { Runtime } from '../runtime/createRuntime';
import { cardCollection, type CardList } from './collections';
import { changeSyncedItem } from './localChanges';
import { useSyncedItem } from './useSyncedItems';

type CardListId = 'today' | 'pinnedRoutes';
export type CardOrder = Omit<CardList, 'id'>;

export const EMPTY_CARD_ORDER: CardOrder = { order: [], hiddenIds: [] };

/** Undefined until it is loaded from the phone. */
export function useCardList(id: CardListId): CardOrder | undefined {
  const list = useSyncedItem(cardCollection, id);
  return list === null ? EMPTY_CARD_ORDER : list;
}

export function updateCardList(
  runtime: Runtime,
  id: CardListId,
  getChangedFields: (list: CardOrder) => Partial<CardOrder>,
): Promise<void> {
  return changeSyncedItem(runtime, cardCollection, id, stored => {
    const list = stored ?? EMPTY_CARD_ORDER;
    return { ...list, ...getChangedFields(list), id };
  });
}
