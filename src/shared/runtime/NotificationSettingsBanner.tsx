import type { ReactNode } from 'react';
import { Banner } from '../design-system/Banner';
import { runAction } from '../design-system/toast';
import { useTranslation } from '../i18n/useTranslation';
import { useRuntime } from './RuntimeContext';

/** Links to the system settings. Render it while the notification permission is denied. */
export function NotificationSettingsBanner({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  return (
    <Banner
      icon="notifications-off-outline"
      tone="orange"
      title={title}
      action={{
        label: t('common.openSettings'),
        onPress: () => runAction(system.openAppSettings()),
      }}
    />
  );
}
