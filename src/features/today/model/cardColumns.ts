import type { CardOrder } from '@/shared/sync';
import { listVisibleCards, type CardId } from './cardLayout';

export type CardColumn = 'leading' | 'trailing';

/** The leading column also holds the next class, so it takes fewer cards. */
const LEADING_CARD_COUNT = 2;

/** Ignores promotion, so that a promoted card rises within its own column. */
export function getCardColumn(layout: CardOrder, id: CardId): CardColumn {
  return listVisibleCards(layout, false).indexOf(id) < LEADING_CARD_COUNT ? 'leading' : 'trailing';
}
