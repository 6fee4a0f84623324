import { defineDestinations } from '../destination';

export const systemDestinations = defineDestinations({});
