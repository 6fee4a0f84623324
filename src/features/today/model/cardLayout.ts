import type { CardOrder } from '@/shared/sync';

/** In default order. */
const CARD_IDS = [
  'shortcuts',
  'classes',
  'exams',
  'highlights',
  'pinnedRoutes',
  'weather',
  'transit',
] as const;
export type CardId = (typeof CARD_IDS)[number];

/** The stored order, followed by any card that it does not mention. */
export function listOrderedCards({ order }: CardOrder): CardId[] {
  const storedIds = order.flatMap(storedId => CARD_IDS.filter(id => id === storedId));
  return [...new Set([...storedIds, ...CARD_IDS])];
}

export function listVisibleCards(layout: CardOrder, isLeavingSoon: boolean): CardId[] {
  const promotedIds: CardId[] = isLeavingSoon ? ['transit'] : [];
  return [...new Set([...promotedIds, ...listOrderedCards(layout)])].filter(
    id => !layout.hiddenIds.includes(id),
  );
}

export function moveCard(layout: CardOrder, cardId: CardId, offset: number): CardOrder {
  const currentOrder = listOrderedCards(layout);
  const order = currentOrder.filter(id => id !== cardId);
  order.splice(Math.max(currentOrder.indexOf(cardId) + offset, 0), 0, cardId);
  return { ...layout, order };
}
