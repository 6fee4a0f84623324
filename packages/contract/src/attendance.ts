import * as z from 'zod/mini';
import { defineCall } from './call';
import { periodSchema, termIdSchema } from './course';
import { termIdsSchema } from './grades';
import { schoolDateSchema } from './schoolTime';

/** One period of the roll. The school names no course. */
const rollEntrySchema = z.object({
  date: schoolDateSchema,
  /** Null for a column that is not a teaching period, e.g. 朝會. */
  period: z.nullable(periodSchema),
  periodLabel: z.string(),
  kind: z.enum(['absent', 'late', 'leave', 'other']),
  /** The school's word, e.g. 病假. */
  kindLabel: z.string(),
});
export type RollEntry = z.infer<typeof rollEntrySchema>;

export const termRollSchema = z.object({
  termId: termIdSchema,
  entries: z.array(rollEntrySchema),
  skippedRowCount: z.int(),
});
export type TermRoll = z.infer<typeof termRollSchema>;

export const getRollCall = defineCall({
  name: 'getRoll',
  endpoint: 'personal',
  input: z.object({ termId: termIdSchema }),
  output: termRollSchema,
});

export const listRollsCall = defineCall({
  name: 'listRolls',
  endpoint: 'personal',
  input: z.object({ termIds: termIdsSchema }),
  output: z.array(termRollSchema),
});

const conductEntrySchema = z.object({
  date: schoolDateSchema,
  /** The school's word, e.g. 嘉獎 or 申誡. */
  kindLabel: z.string(),
  count: z.number(),
  reason: z.string(),
});
export type ConductEntry = z.infer<typeof conductEntrySchema>;

const conductReportSchema = z.object({
  entries: z.array(conductEntrySchema),
  skippedRowCount: z.int(),
});
export type ConductReport = z.infer<typeof conductReportSchema>;

/** Merits and demerits. */
export const getConductCall = defineCall({
  name: 'getConduct',
  endpoint: 'personal',
  input: z.object({ termIds: termIdsSchema }),
  output: conductReportSchema,
});

const militaryEntrySchema = z.object({
  subject: z.string(),
  status: z.string(),
  date: z.nullable(schoolDateSchema),
  note: z.string(),
});
export type MilitaryEntry = z.infer<typeof militaryEntrySchema>;

export const getMilitaryServiceCall = defineCall({
  name: 'getMilitaryService',
  endpoint: 'personal',
  input: z.object({}),
  output: z.object({ items: z.array(militaryEntrySchema), skippedRowCount: z.int() }),
});
