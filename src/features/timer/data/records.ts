import * as z from 'zod/mini';
import { defineMapRecord } from '@/shared/storage/mapRecord';
import { defineRecord, type RecordsOf } from '@/shared/storage/record';
import { studySessionSchema, type StudyHistory } from '../model/history';
import { studyModeSchema, timerSchema } from '../model/timer';

/** The current timer: running, paused, or finished and not yet dismissed. */
export const timerRecord = defineRecord({
  key: 'timer',
  version: 1,
  schema: z.nullable(timerSchema),
  initialValue: null,
});

export const studySessionsRecord = defineMapRecord({
  key: 'studySessions',
  version: 1,
  memberSchema: studySessionSchema,
});

/** Pass their values to `listStudySessions`. */
export const studyHistoryRecords: RecordsOf<StudyHistory> = {
  sessionById: studySessionsRecord,
  timer: timerRecord,
};

export const timerSettingsRecord = defineRecord({
  key: 'timerSettings',
  version: 1,
  schema: z.object({
    mode: studyModeSchema,
    focusMinutes: z.int().check(z.positive()),
    goalMinutes: z.int().check(z.positive()),
  }),
  initialValue: { mode: 'pomodoro', focusMinutes: 25, goalMinutes: 120 },
});
