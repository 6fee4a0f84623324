import * as z from 'zod/mini';

export const errorCodeSchema = z.enum([
  'account-locked',
  'empty-result',
  'invalid-credentials',
  'invalid-request',
  'library-credentials-required',
  'library-invalid-credentials',
  'library-session-expired',
  'login-paused',
  'not-a-student',
  'not-configured',
  'not-in-menu',
  'offline',
  'page-unrecognized',
  'password-change-required',
  'rate-limited',
  'result-unknown',
  'school-unreachable',
  'service-unreachable',
  'session-expired',
  'storage-failed',
  'unauthenticated',
  'unexpected',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The `details` payload of a callable function's error. */
export const errorDetailsSchema = z.object({
  code: errorCodeSchema,
  isPasswordUnsent: z.boolean(),
});

/** The single error type of the app and the functions. Branch on `code`, never on `message`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  /** True only when a login is known to have failed before the password was transmitted. */
  readonly isPasswordUnsent: boolean;

  constructor(code: ErrorCode, message: string, options: { isPasswordUnsent?: boolean } = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.isPasswordUnsent = options.isPasswordUnsent ?? false;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
