import type { ReactNode } from 'react';
import * as z from 'zod/mini';
import { useStore } from 'zustand';
import { RowGroup } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { defineRecord } from '@/shared/storage/record';
import { useRecord } from '@/shared/storage/useRecord';
import { getReminderStore, requestNotificationPermission } from '../data/syncReminders';

const isPromptDismissedRecord = defineRecord({
  key: 'isReminderPromptDismissed',
  version: 1,
  schema: z.boolean(),
  initialValue: false,
});

/** Offers reminders once, with the reason, before the system's permission dialog appears. */
export function ReminderPrompt(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const status = useStore(getReminderStore(runtime), state => state.permission?.status);
  const isDismissed = useRecord(isPromptDismissedRecord);
  if (status !== 'undetermined' || isDismissed) return null;

  return (
    <RowGroup>
      <ListRow
        icon="notifications-outline"
        tone="pink"
        title={t('reminders.permission.allow')}
        subtitle={t('reminders.permission.reason')}
        onPress={() => runAction(requestNotificationPermission(runtime))}
        accessory={
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            onPress={() => runAction(runtime.records.update(isPromptDismissedRecord, () => true))}
          />
        }
      />
    </RowGroup>
  );
}
