import { getErrorCode, type ErrorCode } from '@nextbell/contract';
import { useEffect, useState } from 'react';
import { useSubmission } from '@/shared/api/useSubmission';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { getWaitSeconds, MAX_FAILURE_COUNT, NO_ATTEMPTS } from '../model/attempts';
import { loadAttempts, type Verification } from './passcode';

const TICK_INTERVAL_MS = 500;

interface AttemptState {
  isWaiting: boolean;
  errorMessage: string | undefined;
  submitAttempt: (verify: () => Promise<Verification>) => void;
}

/** Tracks the stored failures and counts a wait down. */
export function useAttempts(
  failureKey: 'lock.wrongPasscode' | 'lock.reset.wrongPassword',
  onAccepted: () => void,
): AttemptState {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const submission = useSubmission();
  const [loadErrorCode, setLoadErrorCode] = useState<ErrorCode | null>(null);
  const [{ attempts, now }, setState] = useState({ attempts: NO_ATTEMPTS, now: 0 });
  const [hasFailed, setHasFailed] = useState(false);
  const seconds = getWaitSeconds(attempts, now);
  const isWaiting = seconds > 0;

  useEffect(() => {
    function readAttempts(): void {
      loadAttempts(device).then(
        stored => setState({ attempts: stored, now: device.clock.getNow() }),
        (error: unknown) => setLoadErrorCode(getErrorCode(error)),
      );
    }
    readAttempts();
    return subscribeToForeground(readAttempts);
  }, [device]);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(
      () => setState({ attempts, now: device.clock.getNow() }),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [device, attempts, isWaiting]);

  function submitAttempt(verify: () => Promise<Verification>): void {
    setLoadErrorCode(null);
    submission.submit(async () => {
      const verification = await verify();
      setState({ attempts: verification.attempts, now: device.clock.getNow() });
      setHasFailed(!verification.isAccepted);
      if (verification.isAccepted) onAccepted();
    });
  }

  function getErrorMessage(): string | undefined {
    const errorCode = submission.errorCode ?? loadErrorCode;
    if (errorCode) return t(`errors.${errorCode}`);
    if (isWaiting) return t('lock.wait', { seconds });
    if (!hasFailed || attempts.failureCount === 0) return undefined;
    return t(failureKey, { remainingCount: MAX_FAILURE_COUNT - attempts.failureCount });
  }

  return { isWaiting, errorMessage: getErrorMessage(), submitAttempt };
}
