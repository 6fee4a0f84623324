import { defineDestinations } from '../destination';

export const reviewDestinations = defineDestinations({});
