import { defineDestinations } from '../destination';

export const studyDestinations = defineDestinations({});
