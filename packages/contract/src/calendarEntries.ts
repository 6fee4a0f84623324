import * as z from 'zod/mini';
import { defineCall } from './call';
import { termIdSchema } from './course';
import { schoolDateSchema } from './schoolTime';
import { localizedTextSchema } from './text';

/** One note of the school's calendar PDF. */
const calendarEntrySchema = z.object({
  startDate: schoolDateSchema,
  endDate: schoolDateSchema,
  /** The abbreviation of the office that owns the entry, e.g. 教. */
  office: z.string(),
  title: localizedTextSchema,
  kind: z.enum([
    'classesStart',
    'vacationStart',
    'midterms',
    'finals',
    'flexibleWeeks',
    'holiday',
    'makeupDay',
    'deadline',
    'staff',
    'other',
  ]),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

const calendarEntriesSchema = z.object({
  entries: z.array(calendarEntrySchema),
  /** The terms whose PDF is linked but could not be downloaded or parsed. */
  failedTermIds: z.array(termIdSchema),
});

export const listCalendarEntriesCall = defineCall({
  name: 'listCalendarEntries',
  endpoint: 'shared',
  input: z.object({}),
  output: calendarEntriesSchema,
});
