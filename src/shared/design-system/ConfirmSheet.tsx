import { useState, type ReactNode } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { runAction } from './toast';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);

  function confirmAction(closeSheet: () => void): void {
    setIsBusy(true);
    runAction(
      onConfirm()
        .then(closeSheet)
        .finally(() => setIsBusy(false)),
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <>
          <Text color="soft">{message}</Text>
          {children}
          <Column gap={4}>
            <Button
              variant="danger"
              label={confirmLabel}
              isBusy={isBusy}
              onPress={() => confirmAction(closeSheet)}
            />
            <Button variant="link" label={t('common.cancel')} onPress={closeSheet} />
          </Column>
        </>
      )}
    </Sheet>
  );
}
