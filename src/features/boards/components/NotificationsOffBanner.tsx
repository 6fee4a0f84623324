import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/design-system/Banner';
import { runAction } from '@/shared/design-system/toast';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

/** Links to the system settings if notifications are denied. Mount it after requesting permission. */
export function NotificationsOffBanner(): ReactNode {
  const { t } = useTranslation();
  const { notifier, system } = useRuntime().device;
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const checkPermission = (): void =>
      runAction(notifier.getPermission().then(({ status }) => setIsDenied(status === 'denied')));
    checkPermission();
    return subscribeToForeground(checkPermission);
  }, [notifier]);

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
