import { getErrorCode } from '@nextbell/contract';
import type { LibrarySystem, Refusal } from '@nextbell/contract/librarySession';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useSubmission } from '@/shared/api/useSubmission';
import { Button } from '@/shared/design-system/Button';
import { Sheet } from '@/shared/design-system/Sheet';
import { showToast } from '@/shared/design-system/toast';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatLibraryError } from '../model/errors';
import { WriteFailure } from './WriteFailure';

interface LibraryWriteSheetProps {
  title: string;
  system?: LibrarySystem;
  confirmLabel: string;
  isDestructive?: boolean;
  successMessage: string;
  /** Null hides the button. */
  write: (() => Promise<Refusal>) | null;
  onClose: () => void;
  children: ReactNode;
}

/** Confirms one write to the library, and stays open with the reason if it fails. */
export function LibraryWriteSheet({
  title,
  system,
  confirmLabel,
  isDestructive = false,
  successMessage,
  write,
  onClose,
  children,
}: LibraryWriteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isBusy, errorCode, submit } = useSubmission();
  const [refusal, setRefusal] = useState<Refusal>(null);
  const isOpenRef = useRef(false);

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  /** The student can close the sheet while the write is in progress. */
  function reportIfClosed(message: string): void {
    if (!isOpenRef.current) showToast({ message, isError: true });
  }

  async function runWrite(send: () => Promise<Refusal>, closeSheet: () => void): Promise<void> {
    setRefusal(null);
    const result = await send().catch((error: unknown) => {
      reportIfClosed(formatLibraryError(getErrorCode(error)));
      throw error;
    });
    setRefusal(result);
    if (result) {
      reportIfClosed(joinDetails(t('library.refused'), result.reason));
      return;
    }
    closeSheet();
    showToast({ message: successMessage });
  }

  return (
    <Sheet title={title} isBusy={isBusy} onClose={onClose}>
      {closeSheet => (
        <>
          {children}
          <WriteFailure system={system} errorCode={errorCode} refusal={refusal} />
          {write && (
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isBusy={isBusy}
              onPress={() => submit(() => runWrite(write, closeSheet))}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
