import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/design-system/Banner';
import { runAction } from '@/shared/design-system/toast';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useAreNotificationsDenied } from '@/shared/runtime/useAreNotificationsDenied';

/** Links to the system settings if notifications are denied. Mount it after requesting permission. */
export function NotificationsOffBanner(): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const isDenied = useAreNotificationsDenied();
  if (!isDenied) return null;
  return (
    <Banner
      tone="orange"
      icon="notifications-off-outline"
      title={t('news.notificationsOff')}
      action={{
        label: t('common.openSettings'),
        onPress: () => runAction(system.openAppSettings()),
      }}
    />
  );
}
