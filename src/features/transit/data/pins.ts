import { setMembership } from '@/shared/collections';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { EMPTY_CARD_ORDER, updateCardList, useCardList } from '@/shared/sync';

export function usePinnedRouteIds(): string[] {
  return (useCardList('pinnedRoutes') ?? EMPTY_CARD_ORDER).order;
}

export function setRoutePinned(
  runtime: Runtime,
  routeId: string,
  isPinned: boolean,
): Promise<void> {
  return updateCardList(runtime, 'pinnedRoutes', ({ order }) => ({
    order: setMembership(order, routeId, isPinned),
  }));
}
