import type { CampusId } from '@nextbell/contract';
import { useTodayEventVenues } from '@/features/events';
import { useFreeRooms, type FreeRooms } from '@/features/free-rooms';
import type { QueryResult } from '@/shared/api/useCachedQuery';
import { useNow } from '@/shared/runtime/useNow';
import type { Schedule } from '@/shared/schedule/types';
import {
  listEventItems,
  listFreeRoomItems,
  listOfficeItems,
  listStopItems,
  type Layer,
  type LayerItem,
} from '../model/layers';

interface LayerContent {
  items: LayerItem[];
  /** Set for a layer whose items come from the school. */
  result?: QueryResult<unknown>;
  freeRooms?: FreeRooms | null;
}

/** Only the selected layer is fetched. */
export function useLayerItems(
  { campusData }: Schedule,
  campusId: CampusId,
  layer: Layer,
): LayerContent {
  const now = useNow();
  const freeRoomResult = useFreeRooms(campusId, now, {
    isEnabled: layer === 'freeRooms',
    usesStoredData: false,
  });
  const eventResult = useTodayEventVenues({ isEnabled: layer === 'events' });

  switch (layer) {
    case 'buildings':
      return { items: [] };
    case 'freeRooms': {
      const freeRooms = freeRoomResult.data;
      return {
        items: listFreeRoomItems(campusData, freeRooms?.rooms ?? []),
        result: freeRoomResult,
        freeRooms,
      };
    }
    case 'events': {
      const venues = eventResult.data?.filter(venue => venue.campusId === campusId) ?? [];
      return { items: listEventItems(campusData, venues, now), result: eventResult };
    }
    case 'offices':
      return { items: listOfficeItems(campusData, campusId) };
    case 'transit':
      return { items: listStopItems(campusData, campusId) };
  }
}
