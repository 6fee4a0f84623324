import * as z from 'zod/mini';
import { defineCall } from './call';
import { termIdSchema } from './course';
import { intervalSchema } from './schoolTime';

export const PHASE_KINDS = ['first', 'second', 'addDrop', 'manual', 'other'] as const;
export type PhaseKind = (typeof PHASE_KINDS)[number];

export const enrolmentPhaseSchema = z.extend(intervalSchema, {
  kind: z.enum(PHASE_KINDS),
  /** The notice that announced the phase. */
  url: z.optional(z.string()),
});
export type EnrolmentPhase = z.infer<typeof enrolmentPhaseSchema>;

export const ENROLMENT_TITLE_PATTERN = /選課|加退選/;

const PHASE_PATTERNS: [PhaseKind, RegExp][] = [
  ['manual', /人工加退?選/],
  ['first', /第\s*[一1]\s*階段/],
  ['second', /第\s*[二2]\s*階段/],
  ['addDrop', /加退選/],
];

/** The phase that the school's `text` names, if any. */
export function findPhaseKind(text: string): PhaseKind | null {
  return PHASE_PATTERNS.find(([, pattern]) => pattern.test(text.normalize('NFKC')))?.[0] ?? null;
}

export const getEnrolmentPhasesCall = defineCall({
  name: 'getEnrolmentPhases',
  endpoint: 'shared',
  input: z.object({}),
  output: z.array(enrolmentPhaseSchema),
});

const creditLimitsSchema = z.object({ min: z.number(), max: z.number() });
export type CreditLimits = z.infer<typeof creditLimitsSchema>;

export const getCreditLimitsCall = defineCall({
  name: 'getCreditLimits',
  endpoint: 'personal',
  input: z.object({ termId: termIdSchema }),
  /** `limits` is null if the SIS states none. */
  output: z.object({ limits: z.nullable(creditLimitsSchema) }),
});
