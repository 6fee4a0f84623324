import * as z from 'zod/mini';
import { defineCall } from './call';
import type { AcademicCalendar } from './campus/types';
import { termIdSchema, weekdaySchema } from './course';
import { clockTimeSchema, schoolDateSchema } from './schoolTime';
import { localizedTextSchema } from './text';

const dateRangeFields = { startDate: schoolDateSchema, endDate: schoolDateSchema };
const eventFields = { ...dateRangeFields, title: localizedTextSchema };
const examWeekSchema = z.nullable(z.object(dateRangeFields));

const academicCalendarSchema: z.ZodMiniType<AcademicCalendar> = z.object({
  terms: z.array(
    z.object({
      ...dateRangeFields,
      id: termIdSchema,
      weekCount: z.int(),
      midterms: examWeekSchema,
      finals: examWeekSchema,
      flexibleWeeks: z.array(z.int()),
    }),
  ),
  events: z.array(
    z.discriminatedUnion('kind', [
      z.object({ ...eventFields, kind: z.literal('holiday'), isNational: z.boolean() }),
      z.object({ ...eventFields, kind: z.literal('makeupDay'), followsWeekday: weekdaySchema }),
      z.object({ ...eventFields, kind: z.literal('deadline') }),
      z.object({
        ...eventFields,
        kind: z.literal('cancelled'),
        startTime: z.optional(clockTimeSchema),
        endTime: z.optional(clockTimeSchema),
      }),
    ]),
  ),
});

/** The dates that determine meetings, from the school's latest calendar PDFs. Launch loads them. */
export const getAcademicCalendarCall = defineCall({
  name: 'getAcademicCalendar',
  endpoint: 'shared',
  input: z.object({}),
  output: academicCalendarSchema,
});
