import * as z from 'zod/mini';
import { defineRecord } from '@/shared/storage/record';

/** In default order. */
export const CARD_IDS = [
  'shortcuts',
  'classes',
  'exams',
  'highlights',
  'pinnedRoutes',
  'weather',
  'transit',
] as const;
export type CardId = (typeof CARD_IDS)[number];

// Plain strings, so that a layout stays valid when a release adds or removes a card.
const cardLayoutSchema = z.object({ order: z.array(z.string()), hiddenIds: z.array(z.string()) });
export type CardLayout = z.infer<typeof cardLayoutSchema>;

export const cardLayoutRecord = defineRecord({
  key: 'cardLayout',
  version: 1,
  schema: cardLayoutSchema,
  initialValue: { order: [], hiddenIds: [] },
});

/** The stored order, followed by any card that it does not mention. */
export function listOrderedCards({ order }: CardLayout): CardId[] {
  const storedIds = order.flatMap(storedId => CARD_IDS.filter(id => id === storedId));
  return [...new Set([...storedIds, ...CARD_IDS])];
}

export function listVisibleCards(layout: CardLayout, isLeavingSoon: boolean): CardId[] {
  const promotedIds: CardId[] = isLeavingSoon ? ['transit'] : [];
  return [...new Set([...promotedIds, ...listOrderedCards(layout)])].filter(
    id => !layout.hiddenIds.includes(id),
  );
}

export function moveCard(layout: CardLayout, cardId: CardId, offset: number): CardLayout {
  const currentOrder = listOrderedCards(layout);
  const order = currentOrder.filter(id => id !== cardId);
  order.splice(Math.max(currentOrder.indexOf(cardId) + offset, 0), 0, cardId);
  return { ...layout, order };
}
