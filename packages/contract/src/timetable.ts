import * as z from 'zod/mini';
import { termRollSchema } from './attendance';
import { defineCall } from './call';
import { termIdSchema, timetableSchema } from './course';

export const getTimetableCall = defineCall({
  name: 'getTimetable',
  endpoint: 'personal',
  input: z.object({ termId: termIdSchema }),
  output: z.extend(timetableSchema, {
    /** Included so that Today's absence warnings need no call of their own. Null if unreadable. */
    roll: z.nullable(termRollSchema),
  }),
});
