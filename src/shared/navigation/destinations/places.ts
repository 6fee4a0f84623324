import { defineDestinations } from '../destination';

export const placesDestinations = defineDestinations({});
