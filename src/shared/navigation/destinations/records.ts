import { defineDestinations } from '../destination';

export const recordsDestinations = defineDestinations({});
