import { clockTimeSchema, roomSchema, weekdaySchema, weekParitySchema } from '@nextbell/contract';
import * as z from 'zod/mini';
import { COURSE_TONES } from '../design-system/tokens';

const courseToneSchema = z.enum(COURSE_TONES);

/** A weekly commitment that the student added, e.g. a job or a club. */
export const ownEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  place: z.string(),
  weekdays: z.array(weekdaySchema),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  weeks: weekParitySchema,
  tone: courseToneSchema,
  /** Whether the school's holidays, make-up days and closures apply to the entry. */
  followsSchoolCalendar: z.boolean(),
});
export type OwnEntry = z.infer<typeof ownEntrySchema>;

const courseOverrideSchema = z.partial(
  z.object({
    tone: courseToneSchema,
    isHidden: z.boolean(),
    roomBySlotKey: z.record(z.string(), roomSchema),
  }),
);
export type CourseOverride = z.infer<typeof courseOverrideSchema>;

/** The student's changes to a whole term. Stored apart from the timetable, to survive a refresh. */
export const customizationsSchema = z.object({
  ownEntries: z.array(ownEntrySchema),
  overrideByCourseId: z.record(z.string(), courseOverrideSchema),
});
export type Customizations = z.infer<typeof customizationsSchema>;

export const NO_CUSTOMIZATIONS: Customizations = { ownEntries: [], overrideByCourseId: {} };
