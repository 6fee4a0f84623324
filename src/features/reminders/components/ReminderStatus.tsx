import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Badge } from '@/shared/design-system/Badge';
import { Banner } from '@/shared/design-system/Banner';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column, Row } from '@/shared/design-system/Layout';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { formatDateTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { getReminderStore, requestNotificationPermission } from '../data/syncReminders';
import { useScheduledReminders } from '../data/useScheduledReminders';

/** The next reminder, or what keeps reminders from being delivered. */
export function ReminderStatus(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const permission = useStore(getReminderStore(runtime), state => state.permission);
  const [next] = useScheduledReminders();
  const { notifier, system } = runtime.device;
  if (!permission) return <SkeletonRows rowCount={2} />;

  if (permission.status !== 'granted') {
    const action =
      permission.status === 'denied'
        ? { label: t('common.openSettings'), onPress: () => runAction(system.openAppSettings()) }
        : {
            label: t('reminders.permission.allow'),
            onPress: () => runAction(requestNotificationPermission(runtime)),
          };
    return (
      <EmptyState
        icon="notifications-off-outline"
        tone="pink"
        title={t('reminders.permission.off')}
        message={t('reminders.permission.reason')}
        action={action}
      />
    );
  }

  if (!next)
    return (
      <EmptyState
        icon="notifications-outline"
        title={t('reminders.noneScheduled')}
        message={t('reminders.noneScheduledHint')}
      />
    );
  return (
    <>
      <GradientCard>
        <Row wraps justify="space-between">
          <Badge tone="onGradient" label={t('reminders.next')} />
          <Text variant="strong" color="onGradient" isTabular>
            {formatDateTime(next.fireAt, today)}
          </Text>
        </Row>
        <Column gap={2}>
          <Text variant="headline" color="onGradient">
            {next.title}
          </Text>
          <Text color="onGradientSoft">{next.body}</Text>
        </Column>
      </GradientCard>
      {!permission.allowsExactTiming && (
        <Banner
          tone="orange"
          title={t('reminders.inexact.title')}
          message={t('reminders.inexact.message')}
          action={{
            label: t('reminders.inexact.action'),
            onPress: () => runAction(notifier.openExactTimingSettings()),
          }}
        />
      )}
    </>
  );
}
