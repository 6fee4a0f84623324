import { useState, type ReactNode } from 'react';
import { useSubmission } from '@/shared/api/useSubmission';
import { Button } from '@/shared/design-system/Button';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH, setPasscode } from '../data/passcode';
import { PasscodeInput } from './PasscodeInput';

/** Asks for a new passcode twice, and stores it. */
export function PasscodeSetup({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { errorCode, submit } = useSubmission();
  const [digits, setDigits] = useState('');
  const [chosenPasscode, setChosenPasscode] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function choosePasscode(): void {
    setChosenPasscode(digits);
    setDigits('');
  }

  function changeConfirmation(value: string, expectedPasscode: string): void {
    const isComplete = value.length === expectedPasscode.length;
    setDigits(isComplete ? '' : value);
    if (value === expectedPasscode) {
      submit(() => setPasscode(runtime, value).then(onSaved));
    } else if (isComplete) {
      setHasMismatch(true);
      setChosenPasscode(null);
    }
  }

  if (chosenPasscode !== null) {
    return (
      <PasscodeInput
        title={t('lock.repeat')}
        errorMessage={errorCode ? t(`errors.${errorCode}`) : undefined}
        value={digits}
        minLength={chosenPasscode.length}
        onChange={value => changeConfirmation(value, chosenPasscode)}
      />
    );
  }
  return (
    <PasscodeInput
      title={t('lock.choose')}
      hint={t('lock.chooseHint')}
      errorMessage={hasMismatch && digits === '' ? t('lock.mismatch') : undefined}
      value={digits}
      minLength={MIN_PASSCODE_LENGTH}
      onChange={value => setDigits(value.slice(0, MAX_PASSCODE_LENGTH))}
    >
      {digits.length >= MIN_PASSCODE_LENGTH && (
        <Button label={t('lock.next')} onPress={choosePasscode} />
      )}
    </PasscodeInput>
  );
}
