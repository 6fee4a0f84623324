import { MINUTE_MS, type Instant } from '@nextbell/contract';
import type { QueryResult } from '@/shared/api/useCachedQuery';

/** An older response no longer shows that nothing has been announced. */
export const MAX_STATUS_AGE_MS = 30 * MINUTE_MS;

/** Whether the cached status is missing or too old to use, and its refresh has not failed. */
export function isStatusLoading(
  { errorCode, fetchedAt }: Pick<QueryResult<unknown>, 'errorCode' | 'fetchedAt'>,
  now: Instant,
): boolean {
  return errorCode === null && (fetchedAt === null || now - fetchedAt >= MAX_STATUS_AGE_MS);
}
