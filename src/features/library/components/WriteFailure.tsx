import type { ErrorCode } from '@nextbell/contract';
import type { LibrarySystem, Refusal } from '@nextbell/contract/librarySession';
import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatLibraryError, isPasswordError } from '../model/errors';
import { LoginBanner } from './LoginPrompt';

interface WriteFailureProps {
  system?: LibrarySystem;
  errorCode: ErrorCode | null;
  refusal?: Refusal;
}

/** Why the last write did not happen. Renders nothing if it did. */
export function WriteFailure({
  system = 'catalog',
  errorCode,
  refusal,
}: WriteFailureProps): ReactNode {
  const { t } = useTranslation();
  if (errorCode && isPasswordError(errorCode)) {
    return <LoginBanner system={system} errorCode={errorCode} />;
  }
  if (errorCode) return <Banner tone="red" title={formatLibraryError(errorCode)} />;
  if (!refusal) return null;
  return (
    <Banner
      tone="red"
      title={t('library.refused')}
      message={refusal.reason || t('library.noReason')}
    />
  );
}
