import { defineDestinations } from '../destination';

export const campusLifeDestinations = defineDestinations({});
