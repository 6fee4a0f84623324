import type { DestinationId } from '@/shared/navigation/destinations';
import { PINNABLE_IDS } from '@/shared/navigation/pinnableIds';

export const DEFAULT_PIN_IDS: readonly DestinationId[] = ['grades', 'library', 'timer'];

/** Skips the ids that only another release knows. */
export function listKnownPins(storedIds: readonly string[]): DestinationId[] {
  return storedIds.flatMap(storedId => PINNABLE_IDS.filter(id => id === storedId));
}

export function updatePinOrder(
  storedIds: readonly string[],
  id: string,
  isPinned: boolean,
): string[] {
  return isPinned
    ? [...new Set([...storedIds, id])]
    : storedIds.filter(storedId => storedId !== id);
}
