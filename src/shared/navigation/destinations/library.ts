import { defineDestinations } from '../destination';

export const libraryDestinations = defineDestinations({});
