import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { ListRow } from '@/shared/design-system/ListRow';
import { runAction } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { formatMinutes } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { lockSettingsRecord } from '../data/settings';
import { useBiometrics } from '../data/useBiometrics';

const TIMEOUT_MINUTE_CHOICES = [0, 1, 5, 15];

export function LockOptions({ onChangePasscode }: { onChangePasscode: () => void }): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const settings = useRecord(lockSettingsRecord);
  const biometrics = useBiometrics();

  async function setUsesBiometrics(usesBiometrics: boolean): Promise<void> {
    if (usesBiometrics && !(await biometrics?.authenticate())) return;
    await records.patch(lockSettingsRecord, { usesBiometrics });
  }

  return (
    <RowGroup>
      {biometrics && (
        <SwitchRow
          icon={biometrics.icon}
          tone="blue"
          title={biometrics.label}
          isChecked={settings.usesBiometrics}
          onChange={isChecked => runAction(setUsesBiometrics(isChecked))}
        />
      )}
      <ChoiceRow
        icon="timer-outline"
        tone="orange"
        label={t('lock.timeout')}
        options={TIMEOUT_MINUTE_CHOICES.map(value => ({
          value,
          label: value === 0 ? t('lock.immediately') : formatMinutes(value),
        }))}
        value={settings.timeoutMinutes}
        onChange={timeoutMinutes =>
          runAction(records.patch(lockSettingsRecord, { timeoutMinutes }))
        }
      />
      <SwitchRow
        icon="notifications-outline"
        tone="pink"
        title={t('lock.showReminderDetails')}
        isChecked={settings.showsReminderDetails}
        onChange={showsReminderDetails =>
          runAction(records.patch(lockSettingsRecord, { showsReminderDetails }))
        }
      />
      <ListRow
        icon="keypad-outline"
        tone="purple"
        title={t('lock.change')}
        onPress={onChangePasscode}
      />
    </RowGroup>
  );
}
