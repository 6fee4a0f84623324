import * as z from 'zod/mini';
import { defineCall } from './call';
import { campusIdSchema } from './campus/types';

/** ROC academic year and term number, e.g. `115-1`. */
export const termIdSchema = z.string().check(z.regex(/^\d{2,3}-\d$/));

export const PERIOD_COUNT = 14;
export const periodSchema = z.int().check(z.gte(1), z.lte(PERIOD_COUNT));
export const weekdaySchema = z.int().check(z.gte(1), z.lte(7));

export const roomSchema = z.object({
  /** The room code (`G312`) if there is one, else the venue's name. */
  label: z.string(),
  campusId: z.nullable(campusIdSchema),
  buildingCode: z.nullable(z.string()),
  /** Negative for basements. Null when the school's text does not state it. */
  floor: z.nullable(z.int()),
});
export type Room = z.infer<typeof roomSchema>;

export const weekParitySchema = z.enum(['every', 'odd', 'even']);
export type WeekParity = z.infer<typeof weekParitySchema>;

export const classSlotSchema = z.object({
  weekday: weekdaySchema,
  periodStart: periodSchema,
  periodEnd: periodSchema,
  weeks: weekParitySchema,
  campusId: z.nullable(campusIdSchema),
  /** Empty while the room is undecided. */
  rooms: z.array(roomSchema),
});
export type ClassSlot = z.infer<typeof classSlotSchema>;

export const courseSchema = z.object({
  /** Permanent, because stored user data refers to it. */
  id: z.string(),
  termId: termIdSchema,
  code: z.string(),
  name: z.string(),
  className: z.string(),
  sectionCode: z.string(),
  credits: z.number(),
  category: z.enum(['required', 'elective', 'genEd']),
  teachers: z.array(z.string()),
  /** Empty for a course with no fixed time. */
  slots: z.array(classSlotSchema),
});
export type Course = z.infer<typeof courseSchema>;

export const timetableSchema = z.object({
  termId: termIdSchema,
  courses: z.array(courseSchema),
  skippedRowCount: z.int(),
});
export type Timetable = z.infer<typeof timetableSchema>;

export const listTermsCall = defineCall({
  name: 'listTerms',
  endpoint: 'personal',
  input: z.object({}),
  output: z.array(z.object({ id: termIdSchema, name: z.string(), isDefault: z.boolean() })),
});

const MAX_LOOKUP_COURSE_COUNT = 200;
const lookupTextSchema = z.string().check(z.maxLength(200));

const courseListingSchema = z.object({
  nameEn: z.nullable(z.string()),
  syllabusKey: z.nullable(z.string()),
});
export type CourseListing = z.infer<typeof courseListingSchema>;

/** Looks enrolled courses up in the offerings. The output is keyed by course id. */
export const getCourseListingsCall = defineCall({
  name: 'getCourseListings',
  endpoint: 'shared',
  input: z.object({
    termId: termIdSchema,
    department: lookupTextSchema,
    courseIds: z.array(lookupTextSchema).check(z.maxLength(MAX_LOOKUP_COURSE_COUNT)),
  }),
  output: z.record(z.string(), courseListingSchema),
});
