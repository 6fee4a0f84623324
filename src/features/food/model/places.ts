import { CAMPUS_IDS, type CampusData, type CampusId, type Position } from '@nextbell/contract';
import type { FoodPlace } from '@nextbell/contract/campus/food';
import { gradedOutlets, type GradedOutlet } from '@nextbell/contract/campus/gradedOutlets';
import { sortBy } from '@/shared/collections';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { getDistanceMeters } from '@/shared/schedule/travel';
import { inferCategory } from './categories';

export const MAX_OWN_PLACE_COUNT = 500;

function toFoodPlace(
  campusId: CampusId,
  [id, name, address, lat, lng, grade]: GradedOutlet,
): FoodPlace {
  return {
    id,
    name: { zh: name },
    campusId,
    address,
    position: { lat, lng },
    category: inferCategory(name),
    priceLevel: null,
    hours: [],
    hygieneGrade: grade === '優' ? 'excellent' : 'good',
  };
}

/** The places that come with the app, by id. */
export const getListedPlaces = memoizeByKey(
  (campusData: CampusData): ReadonlyMap<string, FoodPlace> => {
    const outlets = CAMPUS_IDS.flatMap(id =>
      gradedOutlets[id].map(outlet => toFoodPlace(id, outlet)),
    );
    return new Map([...campusData.places.foodPlaces, ...outlets].map(place => [place.id, place]));
  },
);

/** An edit changes only the category, price and hours, so that a newer hygiene grade still shows. */
export function mergePlaces(campusData: CampusData, ownPlaces: FoodPlace[]): FoodPlace[] {
  const placeById = new Map(getListedPlaces(campusData));
  for (const ownPlace of ownPlaces) {
    const { id, category, priceLevel, hours } = ownPlace;
    const listedPlace = placeById.get(id);
    placeById.set(id, listedPlace ? { ...listedPlace, category, priceLevel, hours } : ownPlace);
  }
  return [...placeById.values()];
}

/** Places without a position are treated as being `defaultMeters` away. */
export function sortByDistance(
  places: FoodPlace[],
  origin: Position,
  defaultMeters: number,
): FoodPlace[] {
  const entries = places.map(place => ({
    place,
    meters: place.position ? getDistanceMeters(origin, place.position) : defaultMeters,
  }));
  return sortBy(entries, ({ meters }) => meters).map(({ place }) => place);
}

/** Nearest to the campus first. The student's unpinned places lead, so that they are easy to find. */
export function listCampusPlaces(
  campusData: CampusData,
  ownPlaces: FoodPlace[],
  campusId: CampusId,
): FoodPlace[] {
  const places = mergePlaces(campusData, ownPlaces).filter(place => place.campusId === campusId);
  return sortByDistance(places, campusData.campuses[campusId].position, 0);
}
