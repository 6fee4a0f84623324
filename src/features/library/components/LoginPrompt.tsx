import type { ErrorCode } from '@nextbell/contract';
import type { LibrarySystem } from '@nextbell/contract/librarySession';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { Card } from '@/shared/design-system/Card';
import { IconTile } from '@/shared/design-system/IconTile';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';
import { formatLibraryError } from '../model/errors';

const LoginForm = createLazyComponent(async () => (await import('./LoginForm')).LoginForm);

interface LoginPromptProps {
  system: LibrarySystem;
  /** Why the password is needed. */
  errorCode: ErrorCode;
}

/** The password form, in place of content that cannot be shown without it. */
export function LoginCard({ system, errorCode }: LoginPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <IconTile icon="library-outline" tone="blue" size="large" />
      <Text role="heading" variant="headline">
        {t('library.login.title')}
      </Text>
      {errorCode !== 'library-credentials-required' && (
        <Banner tone="orange" title={formatLibraryError(errorCode)} />
      )}
      <Deferred>
        <LoginForm system={system} />
      </Deferred>
    </Card>
  );
}

/** Opens the password form in a sheet, and disappears once the library has accepted it. */
export function LoginBanner({ system, errorCode }: LoginPromptProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isResolved, setIsResolved] = useState(false);
  const isFirstUse = errorCode === 'library-credentials-required';
  if (isResolved) return null;
  return (
    <>
      <Banner
        icon="key-outline"
        tone={isFirstUse ? 'blue' : 'orange'}
        title={isFirstUse ? t('library.login.invitation') : formatLibraryError(errorCode)}
        action={{ label: t('library.login.enterPassword'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet title={t('library.login.title')} onClose={() => setIsSheetOpen(false)}>
          <LoginForm system={system} onSuccess={() => setIsResolved(true)} />
        </Sheet>
      )}
    </>
  );
}
