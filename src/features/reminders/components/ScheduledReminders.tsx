import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Sheet } from '@/shared/design-system/Sheet';
import { formatDateTime, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import type { Reminder } from '@/shared/schedule/reminder';
import { useScheduledReminders } from '../data/useScheduledReminders';

const PREVIEW_ROW_COUNT = 3;

function ReminderRows({ reminders }: { reminders: Reminder[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RowGroup>
      {reminders.map(({ id, type, title, fireAt }) => (
        <ListRow
          key={id}
          icon={type.icon}
          tone={type.tone}
          title={title}
          subtitle={joinDetails(formatDateTime(fireAt, today), t(type.titleKey))}
        />
      ))}
    </RowGroup>
  );
}

/** The reminders after the next one, which `ReminderStatus` shows. */
export function ScheduledReminders(): ReactNode {
  const { t } = useTranslation();
  const { maxPendingCount } = useRuntime().device.notifier;
  const reminders = useScheduledReminders().slice(0, maxPendingCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (reminders.length < 2) return null;

  return (
    <Section
      title={t('reminders.later')}
      action={{ label: t('common.seeAll'), onPress: () => setIsSheetOpen(true) }}
    >
      <ReminderRows reminders={reminders.slice(1, 1 + PREVIEW_ROW_COUNT)} />
      {isSheetOpen && (
        <Sheet title={t('reminders.scheduled')} onClose={() => setIsSheetOpen(false)}>
          <ReminderRows reminders={reminders} />
        </Sheet>
      )}
    </Section>
  );
}
