import * as z from 'zod/mini';
import { defineRecord } from '@/shared/storage/record';

export const VIEW_MODES = ['day', 'week'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

export const viewSettingsRecord = defineRecord({
  key: 'timetableView',
  version: 1,
  schema: z.object({ mode: z.enum(VIEW_MODES), showsTrialCourses: z.boolean() }),
  initialValue: { mode: 'week', showsTrialCourses: true },
});
