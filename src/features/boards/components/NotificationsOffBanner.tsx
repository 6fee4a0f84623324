import type { ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { NotificationSettingsBanner } from '@/shared/runtime/NotificationSettingsBanner';
import { useAreNotificationsDenied } from '@/shared/runtime/useAreNotificationsDenied';

/** Links to the system settings if notifications are denied. Mount it after requesting permission. */
export function NotificationsOffBanner(): ReactNode {
  const { t } = useTranslation();
  const isDenied = useAreNotificationsDenied();
  if (!isDenied) return null;
  return <NotificationSettingsBanner title={t('news.notificationsOff')} />;
}
