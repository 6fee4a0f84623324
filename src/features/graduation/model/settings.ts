import * as z from 'zod/mini';

export const MAX_TOTAL_CREDITS = 400;
export const MAX_NAME_LENGTH = 200;

const creditsSchema = z.number().check(z.gte(0), z.lte(MAX_TOTAL_CREDITS));

/** What the student enters for a programme without a known curriculum. */
const ownRulesSchema = z.object({
  totalCredits: creditsSchema,
  requiredCredits: creditsSchema,
  electiveCredits: creditsSchema,
  requiredCourseNames: z.array(z.string()),
});
export type OwnRules = z.infer<typeof ownRulesSchema>;

export const OWN_CURRICULUM_ID = 'own';

export const auditSettingsSchema = z.object({
  /** Null infers the year from the first term with courses and from the class name. */
  entryYear: z.nullable(z.int()),
  /** Null uses the department's curriculum if it has exactly one. */
  curriculumId: z.nullable(z.string()),
  ownRules: z.nullable(ownRulesSchema),
  /** The student's corrections to what a course counts as. */
  groupBySubjectId: z.record(z.string(), z.string()),
  /** Required courses for which the department has accepted another course. */
  substitutedNames: z.array(z.string()),
  ownThresholds: z.array(z.object({ id: z.string(), name: z.string() })),
  isCheckedByThresholdId: z.record(z.string(), z.boolean()),
});
export type AuditSettings = z.infer<typeof auditSettingsSchema>;

export const DEFAULT_AUDIT_SETTINGS: AuditSettings = {
  entryYear: null,
  curriculumId: null,
  ownRules: null,
  groupBySubjectId: {},
  substitutedNames: [],
  ownThresholds: [],
  isCheckedByThresholdId: {},
};
