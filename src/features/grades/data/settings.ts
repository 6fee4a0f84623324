import * as z from 'zod/mini';
import { runAction } from '@/shared/design-system/toast';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { defineRecord, type RecordDefinition } from '@/shared/storage/record';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { RETAKE_RULES } from '../model/averages';

const gradeSettingsSchema = z.object({
  hidesMarks: z.boolean(),
  retakeRule: z.enum(RETAKE_RULES),
  targetAverage: z.number(),
});
export type GradeSettings = z.infer<typeof gradeSettingsSchema>;

const gradeSettingsRecord = defineRecord({
  key: 'gradeSettings',
  version: 1,
  schema: gradeSettingsSchema,
  initialValue: { hidesMarks: false, retakeRule: 'countBoth', targetAverage: 85 },
});

/** Undefined until loaded. Show no mark before then, because marks may be hidden. */
export function useGradeSettings(): GradeSettings | undefined {
  return useRecordEntry(gradeSettingsRecord)?.value;
}

export function useUpdateGradeSettings(): (changes: Partial<GradeSettings>) => void {
  const { records } = useRuntime();
  return changes => runAction(records.patch(gradeSettingsRecord, changes));
}

/** The calculator's fields as they were typed. */
const courseEstimateSchema = z.object({
  target: z.string(),
  scoreByItem: z.record(z.string(), z.string()),
  /** Used only if the syllabus gives no weights. */
  percentByItem: z.record(z.string(), z.string()),
});
export type CourseEstimate = z.infer<typeof courseEstimateSchema>;

const EMPTY_ESTIMATE: CourseEstimate = { target: '60', scoreByItem: {}, percentByItem: {} };

export function getCourseEstimateRecord(courseId: string): RecordDefinition<CourseEstimate> {
  return {
    key: `courseEstimate/${courseId}`,
    version: 1,
    schema: courseEstimateSchema,
    initialValue: EMPTY_ESTIMATE,
  };
}
