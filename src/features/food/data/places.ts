import { mapCampuses, type CampusData, type CampusId } from '@nextbell/contract';
import type { FoodPlace } from '@nextbell/contract/campus/food';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { RecordStore } from '@/shared/storage/RecordStore';
import { useRecord } from '@/shared/storage/useRecord';
import { useFavourites, type Favourites } from '@/shared/sync';
import { listCampusPlaces } from '../model/places';
import { ownPlacesRecord } from './records';

/** Cached across mounts, so that reopening the list does not sort and index it again. */
const getPlaceSelector = memoizeByKey((campusData: CampusData) =>
  memoizeByKey((ownPlaces: FoodPlace[]) =>
    mapCampuses(campusId => listCampusPlaces(campusData, ownPlaces, campusId)),
  ),
);

export function useFoodPlaces(campusId: CampusId): FoodPlace[] {
  const { campusData } = useRuntime();
  const ownPlaces = useRecord(ownPlacesRecord);
  return getPlaceSelector(campusData)(ownPlaces)[campusId];
}

export function useFavouritePlaces(): Favourites {
  return useFavourites('foodPlace');
}

export function saveOwnPlace(records: RecordStore, place: FoodPlace): Promise<void> {
  return records.update(ownPlacesRecord, places => [
    place,
    ...places.filter(({ id }) => id !== place.id),
  ]);
}

export function removeOwnPlace(records: RecordStore, placeId: string): Promise<void> {
  return records.update(ownPlacesRecord, places => places.filter(({ id }) => id !== placeId));
}
