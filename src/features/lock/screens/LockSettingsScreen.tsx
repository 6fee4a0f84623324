import { useState, type ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { SummaryCard } from '@/shared/design-system/SummaryCard';
import { runAction, showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { IdentityCheck } from '../components/IdentityCheck';
import { LockOptions } from '../components/LockOptions';
import { PasscodeSetup } from '../components/PasscodeSetup';
import { setPasscode } from '../data/passcode';
import { lockSettingsRecord } from '../data/settings';

type Step = 'overview' | 'enable' | 'verifyToChange' | 'change' | 'verifyToDisable';

function LockOverview({ onSelectStep }: { onSelectStep: (step: Step) => void }): ReactNode {
  const { t } = useTranslation();
  const { isEnabled } = useRecord(lockSettingsRecord);
  return (
    <>
      <SummaryCard
        icon={isEnabled ? 'lock-closed-outline' : 'lock-open-outline'}
        title={t(isEnabled ? 'lock.on' : 'lock.off')}
        message={t('lock.summary')}
      />
      <Deferred>
        {isEnabled ? (
          <>
            <LockOptions onChangePasscode={() => onSelectStep('verifyToChange')} />
            <Button
              variant="danger"
              label={t('lock.turnOff')}
              onPress={() => onSelectStep('verifyToDisable')}
            />
          </>
        ) : (
          <>
            <RowGroup>
              <ListRow icon="finger-print-outline" tone="blue" title={t('lock.unlockHint')} />
              <ListRow icon="eye-off-outline" tone="purple" title={t('lock.privacyHint')} />
              <ListRow icon="key-outline" tone="orange" title={t('lock.resetHint')} />
            </RowGroup>
            <Button label={t('lock.turnOn')} onPress={() => onSelectStep('enable')} />
          </>
        )}
      </Deferred>
    </>
  );
}

export function LockSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [step, setStep] = useState<Step>('overview');
  const showOverview = (): void => setStep('overview');

  function finishChange(): void {
    showToast({ message: t('lock.changed') });
    showOverview();
  }

  function disableLock(): void {
    runAction(setPasscode(runtime, null).finally(showOverview));
  }

  return (
    <Screen
      title={t('lock.title')}
      actions={
        step !== 'overview' && (
          <IconButton icon="close" label={t('common.cancel')} onPress={showOverview} />
        )
      }
    >
      {step === 'overview' && <LockOverview onSelectStep={setStep} />}
      {step === 'enable' && <PasscodeSetup onSaved={showOverview} />}
      {step === 'verifyToChange' && <IdentityCheck onVerified={() => setStep('change')} />}
      {step === 'change' && <PasscodeSetup onSaved={finishChange} />}
      {step === 'verifyToDisable' && <IdentityCheck onVerified={disableLock} />}
    </Screen>
  );
}
