import { defineDestinations } from '../destination';

export const planningDestinations = defineDestinations({});
