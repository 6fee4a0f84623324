import * as z from 'zod/mini';
import { defineCall } from './call';
import { termIdSchema } from './course';

const examKindSchema = z.enum(['midterm', 'final']);

const weeklyPlanItemSchema = z.object({
  week: z.int(),
  topic: z.string(),
  /** The exam that `topic` says is held in this week. A review or a report is not an exam. */
  examKind: z.nullable(examKindSchema),
});
export type WeeklyPlanItem = z.infer<typeof weeklyPlanItemSchema>;

const gradingItemSchema = z.object({
  label: z.string(),
  percent: z.number(),
  examKind: z.nullable(examKindSchema),
});
export type GradingItem = z.infer<typeof gradingItemSchema>;

const textbookSchema = z.object({
  /** The title alone if the citation marks it, else the citation without its ISBN. */
  title: z.string(),
  /** The line as the teacher wrote it. */
  citation: z.string(),
  /** 13 digits with a valid check digit. An ISBN-10 is converted. */
  isbn: z.nullable(z.string()),
  /** False for further reading. */
  isRequired: z.boolean(),
});
export type Textbook = z.infer<typeof textbookSchema>;

export const syllabusSchema = z.object({
  /** False if the school has no syllabus for the course. All other fields are then empty. */
  isPublished: z.boolean(),
  objectives: z.string(),
  officeHours: z.string(),
  weeklyPlan: z.array(weeklyPlanItemSchema),
  /** Empty unless the weights in `gradingText` add up to 100. */
  grading: z.array(gradingItemSchema),
  gradingText: z.string(),
  textbooks: z.array(textbookSchema),
});
export type Syllabus = z.infer<typeof syllabusSchema>;

const lookupTextSchema = z.string().check(z.maxLength(200));

export const getSyllabusCall = defineCall({
  name: 'getSyllabus',
  endpoint: 'shared',
  input: z.object({
    termId: termIdSchema,
    courseId: lookupTextSchema,
    /** If null, the function looks `courseId` up in the offerings, starting at `department`. */
    syllabusKey: z.nullable(lookupTextSchema),
    department: lookupTextSchema,
  }),
  output: syllabusSchema,
});
