import { defineDestinations } from '../destination';

export const foldersDestinations = defineDestinations({});
