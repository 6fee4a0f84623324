import type { CampusId } from '@nextbell/contract';
import type { QueryResult } from '@/shared/api/useCachedQuery';
import type { Schedule } from '@/shared/schedule/types';
import { listOfficeItems, listStopItems, type Layer, type LayerItem } from '../model/layers';

interface LayerContent {
  items: LayerItem[];
  /** Set for a layer whose items come from the school. */
  result?: QueryResult<unknown>;
}

export function useLayerItems(
  { campusData }: Schedule,
  campusId: CampusId,
  layer: Layer,
): LayerContent {
  if (layer === 'offices') return { items: listOfficeItems(campusData, campusId) };
  return { items: layer === 'transit' ? listStopItems(campusData, campusId) : [] };
}
