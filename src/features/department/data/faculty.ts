import { listFacultyCall } from '@nextbell/contract/boards';
import * as z from 'zod/mini';
import { defineTopic } from '@/features/boards';
import { defineRecord } from '@/shared/storage/record';

export const facultyTopic = defineTopic('faculty', listFacultyCall);

/** The student's own choice, which overrides the faculty page. */
export const advisorNameRecord = defineRecord({
  key: 'advisorName',
  version: 1,
  schema: z.nullable(z.string()),
  initialValue: null,
});
