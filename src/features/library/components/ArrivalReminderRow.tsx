import type { ReactNode } from 'react';
import { ListRow } from '@/shared/design-system/ListRow';
import { runAction, showToast } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useLocationPermission } from '@/shared/runtime/useLocationPermission';
import { useRecord } from '@/shared/storage/useRecord';
import { isArrivalReminderOnRecord } from '../data/arrivalReminder';

/** The reminder's switch, or an "Enable location" link while the permission is missing. */
export function ArrivalReminderRow(): ReactNode {
  const { t } = useTranslation();
  const { device, records } = useRuntime();
  const { permission, enableLocation } = useLocationPermission(device.location.arrivalAlerts);
  const isOn = useRecord(isArrivalReminderOnRecord);

  async function setReminder(shouldRemind: boolean): Promise<void> {
    if (shouldRemind && (await device.notifier.requestPermission()).status !== 'granted') {
      showToast({ message: t('library.arrival.notificationsOff'), isError: true });
      return;
    }
    await records.update(isArrivalReminderOnRecord, () => shouldRemind);
  }

  if (permission === null) return null;
  if (permission !== 'granted') {
    return (
      <ListRow
        role="link"
        icon="location-outline"
        tone="teal"
        title={t('library.arrival.enableLocation')}
        subtitle={t('library.arrival.locationReason')}
        onPress={() => runAction(enableLocation())}
      />
    );
  }
  return (
    <SwitchRow
      icon="location-outline"
      tone="teal"
      title={t('library.arrival.title')}
      subtitle={t('library.arrival.hint')}
      isChecked={isOn}
      onChange={shouldRemind => runAction(setReminder(shouldRemind))}
    />
  );
}
