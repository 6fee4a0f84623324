import { foodPlaceSchema } from '@nextbell/contract/campus/food';
import * as z from 'zod/mini';
import { defineRecord } from '@/shared/storage/record';

/** The student's own places, and their edited copies of listed places. */
export const ownPlacesRecord = defineRecord({
  key: 'ownFoodPlaces',
  version: 1,
  schema: z.array(foodPlaceSchema),
  initialValue: [],
});

/** Null until the student changes the default wheel. */
export const wheelOptionsRecord = defineRecord({
  key: 'wheelOptions',
  version: 1,
  schema: z.nullable(z.array(z.string())),
  initialValue: null,
});
