import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Button } from '@/shared/design-system/Button';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { loadPasscode, MIN_PASSCODE_LENGTH, verifyPasscode } from '../data/passcode';
import { useAttempts } from '../data/useAttempts';
import type { IconKey } from './Keypad';
import { PasscodeInput } from './PasscodeInput';

interface PasscodeCheckProps {
  extraKey?: IconKey;
  onAccepted: () => void;
  onForgotten: () => void;
}

export function PasscodeCheck({
  extraKey,
  onAccepted,
  onForgotten,
}: PasscodeCheckProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const { isWaiting, errorMessage, submitAttempt } = useAttempts('lock.wrongPasscode', onAccepted);
  const [passcodeLength, setPasscodeLength] = useState<number | null>(null);
  const [digits, setDigits] = useState('');

  useEffect(() => {
    loadPasscode(runtime.device).then(
      passcode => setPasscodeLength(passcode?.length ?? MIN_PASSCODE_LENGTH),
      showBoundary,
    );
  }, [runtime, showBoundary]);

  function changeDigits(value: string): void {
    const isComplete = value.length === passcodeLength;
    setDigits(isComplete ? '' : value);
    if (isComplete) submitAttempt(() => verifyPasscode(runtime, value));
  }

  if (passcodeLength === null) return null;
  return (
    <PasscodeInput
      title={t('lock.enter')}
      errorMessage={errorMessage}
      value={digits}
      minLength={passcodeLength}
      isDisabled={isWaiting}
      extraKey={extraKey}
      onChange={changeDigits}
    >
      <Button variant="link" label={t('lock.reset.action')} onPress={onForgotten} />
    </PasscodeInput>
  );
}
