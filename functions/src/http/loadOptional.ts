import { AppError, getErrorCode } from '@nextbell/contract';
import withTimeout from 'p-timeout';
import type { Context } from '../handler';
import { DEFAULT_TIMEOUT_MS } from './httpClient';

/** Longer than a request's, so that a cache can answer a hanging request with its stale copy. */
const OPTIONAL_PART_TIMEOUT_MS = DEFAULT_TIMEOUT_MS + 2000;

/** Resolves to null if `load` fails or times out, so that one part cannot fail a whole response. */
export async function loadOptional<Value>(
  context: Context,
  partName: string,
  load: () => Promise<Value>,
): Promise<Value | null> {
  try {
    return await withTimeout(load(), {
      milliseconds: OPTIONAL_PART_TIMEOUT_MS,
      fallback: () => {
        throw new AppError('school-unreachable', `Part ${partName} timed out`);
      },
    });
  } catch (error) {
    context.logFailure(partName, getErrorCode(error));
    return null;
  }
}
