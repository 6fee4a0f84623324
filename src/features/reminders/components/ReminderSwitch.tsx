import type { ReactNode } from 'react';
import { runAction } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { formatDateTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import type { ReminderType } from '@/shared/schedule/reminder';
import { useRecord } from '@/shared/storage/useRecord';
import { requestNotificationPermission } from '../data/syncReminders';
import { useScheduledReminders } from '../data/useScheduledReminders';
import { isTypeEnabled, reminderSettingsRecord } from '../model/settings';

export function ReminderSwitch({ type }: { type: ReminderType }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const settings = useRecord(reminderSettingsRecord);
  const today = useToday();
  const next = useScheduledReminders().find(reminder => reminder.type.id === type.id);
  const description = t(type.descriptionKey);
  const nextTime = next && t('reminders.nextAt', { time: formatDateTime(next.fireAt, today) });

  async function setEnabled(isEnabled: boolean): Promise<void> {
    await runtime.records.update(reminderSettingsRecord, current => ({
      ...current,
      toggles: { ...current.toggles, [type.id]: isEnabled },
    }));
    if (isEnabled) await requestNotificationPermission(runtime);
  }

  return (
    <SwitchRow
      icon={type.icon}
      tone={type.tone}
      title={t(type.titleKey)}
      subtitle={nextTime ? `${description}\n${nextTime}` : description}
      isChecked={isTypeEnabled(settings, type)}
      onChange={isEnabled => runAction(setEnabled(isEnabled))}
    />
  );
}
