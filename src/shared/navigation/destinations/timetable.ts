import { defineDestinations } from '../destination';

export const timetableDestinations = defineDestinations({});
