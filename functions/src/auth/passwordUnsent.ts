import { AppError } from '@nextbell/contract';

/** For failures before the password is transmitted, which do not count as login attempts. */
export function rethrowAsPasswordUnsent(error: unknown): never {
  if (!(error instanceof AppError)) throw error;
  throw new AppError(error.code, error.message, { isPasswordUnsent: true });
}
