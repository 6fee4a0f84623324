import type { PlaceServices } from '../places';

export const placeServices: PlaceServices = {};
