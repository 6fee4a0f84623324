import { placesData, type PlacesData } from '@nextbell/contract/campus/places';

export const devPlacesData: PlacesData = { ...placesData };
