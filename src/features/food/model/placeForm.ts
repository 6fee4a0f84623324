import { foodPlaceSchema } from '@nextbell/contract/campus/food';
import * as z from 'zod/mini';

const MAX_NAME_LENGTH = 100;
const MAX_ADDRESS_LENGTH = 200;

export const placeFormSchema = z.extend(foodPlaceSchema, {
  name: z
    .string()
    .check(z.trim(), z.minLength(1, 'required'), z.maxLength(MAX_NAME_LENGTH, 'tooLong')),
  address: z.string().check(z.trim(), z.maxLength(MAX_ADDRESS_LENGTH, 'tooLong')),
});

export type PlaceFormValues = z.infer<typeof placeFormSchema>;
