import * as z from 'zod/mini';
import { defineCall } from './call';
import { termIdSchema, timetableSchema } from './course';

export const sisCodeSchema = z.string().check(z.regex(/^\w{1,12}$/));

/** A department or another unit that offers courses. */
export const unitSchema = z.object({
  id: sisCodeSchema,
  collegeId: sisCodeSchema,
  name: z.string(),
});
export type Unit = z.infer<typeof unitSchema>;

/** A cohort that shares a timetable, e.g. 資科系三. */
const schoolClassSchema = z.object({ id: sisCodeSchema, name: z.string() });
export type SchoolClass = z.infer<typeof schoolClassSchema>;

export const listUnitsCall = defineCall({
  name: 'listUnits',
  endpoint: 'shared',
  input: z.object({ termId: termIdSchema }),
  output: z.array(unitSchema),
});

export const listClassesCall = defineCall({
  name: 'listClasses',
  endpoint: 'shared',
  input: z.object({ termId: termIdSchema, unitId: sisCodeSchema }),
  output: z.array(schoolClassSchema),
});

export const getClassTimetableCall = defineCall({
  name: 'getClassTimetable',
  endpoint: 'shared',
  input: z.object({ termId: termIdSchema, classId: sisCodeSchema }),
  output: timetableSchema,
});
