import type { Instant } from '@nextbell/contract';
import type { FoodCategory, FoodPlace, PriceLevel } from '@nextbell/contract/campus/food';
import { createSearcher } from '@/shared/search';
import { getStatusReader, isOpen } from './openingHours';

export const FILTER_FLAGS = ['openNow', 'closingSoon', 'favourites', 'graded'] as const;
type FilterFlag = (typeof FILTER_FLAGS)[number];

export interface FoodFilters {
  query: string;
  category: FoodCategory | null;
  maxPriceLevel: PriceLevel | null;
  flags: FilterFlag[];
}

export const EMPTY_FILTERS: FoodFilters = {
  query: '',
  category: null,
  maxPriceLevel: null,
  flags: [],
};

export const placeSearcher = createSearcher(({ name, address }: FoodPlace) => ({
  names: [name.zh, name.en],
  details: [address],
}));

/** A place with an unknown price or unknown hours never passes a filter on them. */
export function filterPlaces(
  places: FoodPlace[],
  { query, category, maxPriceLevel, flags }: FoodFilters,
  { now, favouriteIds }: { now: Instant; favouriteIds: string[] },
): FoodPlace[] {
  const getStatus = getStatusReader(now);
  const predicates: Record<FilterFlag, (place: FoodPlace) => boolean> = {
    openNow: place => isOpen(getStatus(place.hours)),
    closingSoon: place => getStatus(place.hours).kind === 'closingSoon',
    favourites: place => favouriteIds.includes(place.id),
    graded: place => place.hygieneGrade !== null,
  };
  return placeSearcher
    .search(places, query)
    .filter(
      place =>
        (category === null || place.category === category) &&
        (maxPriceLevel === null || (place.priceLevel ?? Infinity) <= maxPriceLevel) &&
        flags.every(flag => predicates[flag](place)),
    );
}

export function dependsOnHoursOrPrice({ maxPriceLevel, flags }: FoodFilters): boolean {
  return maxPriceLevel !== null || flags.includes('openNow') || flags.includes('closingSoon');
}
