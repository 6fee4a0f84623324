import type { Instant } from '@nextbell/contract';
import * as z from 'zod/mini';

export const MAX_FAILURE_COUNT = 5;
export const WAIT_DURATION_MS = 30_000;

export const attemptsSchema = z.object({
  /** Consecutive failures since the last success or wait. */
  failureCount: z.int(),
  waitEnd: z.number(),
});
export type Attempts = z.infer<typeof attemptsSchema>;

export const NO_ATTEMPTS: Attempts = { failureCount: 0, waitEnd: 0 };

export function addFailure({ failureCount }: Attempts, now: Instant): Attempts {
  return failureCount + 1 < MAX_FAILURE_COUNT
    ? { failureCount: failureCount + 1, waitEnd: 0 }
    : { failureCount: 0, waitEnd: now + WAIT_DURATION_MS };
}

export function getWaitSeconds({ waitEnd }: Attempts, now: Instant): number {
  return Math.max(0, Math.ceil((waitEnd - now) / 1000));
}
