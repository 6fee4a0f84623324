import * as z from 'zod/mini';
import { weekdaySchema } from '../course';
import { clockTimeSchema } from '../schoolTime';
import { localizedTextSchema } from '../text';
import { campusIdSchema } from './types';

export const FOOD_CATEGORIES = [
  'rice',
  'noodles',
  'hotPot',
  'international',
  'fastFood',
  'vegetarian',
  'bakery',
  'drinks',
  'other',
] as const;
const foodCategorySchema = z.enum(FOOD_CATEGORIES);
export type FoodCategory = z.infer<typeof foodCategorySchema>;

export const PRICE_LEVELS = [1, 2, 3, 4] as const;
export type PriceLevel = (typeof PRICE_LEVELS)[number];

/** If `closesAt` is not later than `opensAt`, the period ends on the next day. */
const openingPeriodSchema = z.object({
  /** The days on which the period starts. */
  weekdays: z.array(weekdaySchema).check(z.minLength(1)),
  opensAt: clockTimeSchema,
  closesAt: clockTimeSchema,
});
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

export const foodPlaceSchema = z.object({
  /** Permanent, because favorites and the student's edits refer to it. */
  id: z.string(),
  name: localizedTextSchema,
  campusId: campusIdSchema,
  address: z.string(),
  position: z.nullable(z.object({ lat: z.number(), lng: z.number() })),
  category: foodCategorySchema,
  priceLevel: z.nullable(z.literal(PRICE_LEVELS)),
  /** Empty if unknown. */
  hours: z.array(openingPeriodSchema),
  /** The city lists only passes, so null means unrated, not failed. */
  hygieneGrade: z.nullable(z.enum(['excellent', 'good'])),
});
export type FoodPlace = z.infer<typeof foodPlaceSchema>;
