import { type ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { NotificationSettingsBanner } from '@/shared/runtime/NotificationSettingsBanner';
import { useAreNotificationsDenied } from '@/shared/runtime/useAreNotificationsDenied';

/** Renders only while the system denies notifications. */
export function NotificationWarning(): ReactNode {
  const { t } = useTranslation();
  const isDenied = useAreNotificationsDenied();
  if (!isDenied) return null;
  return <NotificationSettingsBanner title={t('timer.notificationsOff')} />;
}
