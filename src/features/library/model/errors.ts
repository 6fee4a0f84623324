import type { ErrorCode } from '@nextbell/contract';
import { t } from 'i18next';

const PASSWORD_ERROR_CODES: (ErrorCode | null)[] = [
  'library-credentials-required',
  'library-invalid-credentials',
  'login-paused',
  'account-locked',
];

/** Whether the way forward is for the student to enter the library password. */
export function isPasswordError(errorCode: ErrorCode | null): boolean {
  return PASSWORD_ERROR_CODES.includes(errorCode);
}

/** Replaces the common messages that speak of the SIS. */
export function formatLibraryError(errorCode: ErrorCode): string {
  switch (errorCode) {
    case 'account-locked':
    case 'not-configured':
    case 'result-unknown':
    case 'school-unreachable':
      return t(`library.errors.${errorCode}`);
    default:
      return t(`errors.${errorCode}`);
  }
}
