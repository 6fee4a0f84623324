import type { ReactNode } from 'react';
import { DESTINATION_IDS, type DestinationId } from '@/shared/navigation/destinations';
import { DestinationTiles } from '@/shared/navigation/DestinationTiles';
import { useFavouriteFeatures } from '../data/useFavouriteFeatures';

const DEFAULT_SHORTCUT_IDS: DestinationId[] = ['sickLeave', 'libraryCard', 'freeRooms', 'food'];

function isDestinationId(id: string): id is DestinationId {
  return DESTINATION_IDS.some(destinationId => destinationId === id);
}

/** The student's favourite features, or the default shortcuts if there are none. */
export function ShortcutTiles(): ReactNode {
  const favouriteIds = useFavouriteFeatures().ids.filter(isDestinationId);
  return <DestinationTiles ids={favouriteIds.length > 0 ? favouriteIds : DEFAULT_SHORTCUT_IDS} />;
}
