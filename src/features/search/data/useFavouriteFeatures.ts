import { useFavourites, type Favourites } from '@/shared/sync';

/** The ids are destination ids. A newer release on another device can sync unknown ones. */
export function useFavouriteFeatures(): Favourites {
  return useFavourites('feature');
}
