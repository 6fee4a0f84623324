import { AppError, getErrorCode } from '@nextbell/contract';
import withTimeout from 'p-timeout';
import type { Context } from '../handler';

const OPTIONAL_PART_TIMEOUT_MS = 8000;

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
