export type PlacesData = object;

export const placesData: PlacesData = {};
