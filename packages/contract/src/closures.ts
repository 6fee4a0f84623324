import * as z from 'zod/mini';
import { campusIdSchema } from './campus/types';
import { instantSchema, intervalSchema } from './schoolTime';

const closureDecisionSchema = z.extend(intervalSchema, { isClosed: z.boolean() });
export type ClosureDecision = z.infer<typeof closureDecisionSchema>;

const closureAlertSchema = z.object({
  id: z.string(),
  announcedAt: instantSchema,
  /** The agency's original wording. */
  sentence: z.string(),
  campusIds: z.array(campusIdSchema),
  /** Empty when the wording states no decision or cannot be parsed. */
  decisions: z.array(closureDecisionSchema),
});
export type ClosureAlert = z.infer<typeof closureAlertSchema>;

export const closureFeedSchema = z.object({
  /** True only when the absence of an alert proves that none was issued. */
  isComplete: z.boolean(),
  alerts: z.array(closureAlertSchema),
});
export type ClosureFeed = z.infer<typeof closureFeedSchema>;
