import { useState, type ReactNode } from 'react';
import { signOut } from '@/features/auth';
import { Button } from '@/shared/design-system/Button';
import { ConfirmSheet } from '@/shared/design-system/ConfirmSheet';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { LocalDataWarning } from './LocalDataWarning';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmLabel={t('settings.signOut.confirm')}
          onConfirm={() => signOut(runtime)}
          onClose={() => setIsConfirming(false)}
        >
          <LocalDataWarning />
        </ConfirmSheet>
      )}
    </>
  );
}
