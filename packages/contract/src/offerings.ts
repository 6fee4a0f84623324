import * as z from 'zod/mini';
import { defineCall } from './call';
import { campusIdSchema } from './campus/types';
import { sisCodeSchema, unitSchema } from './classes';
import { courseSchema, termIdSchema } from './course';

export const offeringDetailsSchema = z.object({
  nameEn: z.nullable(z.string()),
  /** The school's own credit category, e.g. 系定選修 or 藝術與美感領域. */
  categoryName: z.string(),
  campusId: z.nullable(campusIdSchema),
  isCancelled: z.boolean(),
  isRestricted: z.boolean(),
  /** False if the only page that lists the course omits its credits; `credits` is then 0. */
  hasKnownCredits: z.boolean(),
  capacity: z.nullable(z.number()),
  enrolledCount: z.nullable(z.number()),
  /** Without the parts that identify students. */
  note: z.string(),
});
export type OfferingDetails = z.infer<typeof offeringDetailsSchema>;

export const EMPTY_OFFERING_DETAILS: OfferingDetails = {
  nameEn: null,
  categoryName: '',
  campusId: null,
  isCancelled: false,
  isRestricted: false,
  hasKnownCredits: true,
  capacity: null,
  enrolledCount: null,
  note: '',
};

const offeringSchema = z.extend(courseSchema, offeringDetailsSchema.shape);
export type Offering = z.infer<typeof offeringSchema>;

/** Null if the school states no limit. */
export function countSeatsLeft({ capacity, enrolledCount }: OfferingDetails): number | null {
  return capacity === null || enrolledCount === null ? null : Math.max(capacity - enrolledCount, 0);
}

/** `commonTeachers` and `rooms` hold the courses that only teacher or room timetables list. */
const catalogSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('unit'), id: sisCodeSchema }),
  z.object({ kind: z.literal('generalEducation') }),
  z.object({ kind: z.literal('commonTeachers') }),
  z.object({ kind: z.literal('rooms'), id: campusIdSchema }),
]);
export type CatalogSource = z.infer<typeof catalogSourceSchema>;

const catalogPartSchema = z.object({
  offerings: z.array(offeringSchema),
  skippedRowCount: z.int(),
});
export type CatalogPart = z.infer<typeof catalogPartSchema>;

/** Unlike `listUnitsCall`, includes the units that have class timetables but no offerings page. */
export const listCatalogUnitsCall = defineCall({
  name: 'listCatalogUnits',
  endpoint: 'shared',
  input: z.object({ termId: termIdSchema }),
  output: z.array(unitSchema),
});

export const getCatalogPartCall = defineCall({
  name: 'getCatalogPart',
  endpoint: 'shared',
  input: z.object({ termId: termIdSchema, source: catalogSourceSchema }),
  output: catalogPartSchema,
});
