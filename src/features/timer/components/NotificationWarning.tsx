import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/design-system/Banner';
import { runAction } from '@/shared/design-system/toast';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

/** Renders only while the system denies notifications. */
export function NotificationWarning(): ReactNode {
  const { t } = useTranslation();
  const { notifier, system } = useRuntime().device;
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    function checkPermission(): void {
      runAction(notifier.getPermission().then(({ status }) => setIsDenied(status === 'denied')));
    }
    checkPermission();
    return subscribeToForeground(checkPermission);
  }, [notifier]);

  if (!isDenied) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      tone="orange"
      title={t('timer.notificationsOff')}
      action={{
        label: t('common.openSettings'),
        onPress: () => runAction(system.openAppSettings()),
      }}
    />
  );
}
