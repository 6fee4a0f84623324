import type { PlaceServices } from '@/device/places';

export const placeServices: PlaceServices = {};
