import { defineDestinations } from '../destination';

export const personalDestinations = defineDestinations({});
