import type { Term } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { useSubmission } from '@/shared/api/useSubmission';
import { Button } from '@/shared/design-system/Button';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { syncDeviceCalendar } from '../data/syncDeviceCalendar';
import { buildIcsText, type ExportEvent } from '../model/exportEvents';
import { ActionFeedback } from './ActionFeedback';

interface ExportActionsProps {
  term: Term;
  hasEvents: boolean;
  /** Called only on export, because it formats every meeting of the term. */
  listEvents: () => ExportEvent[];
}

export function ExportActions({ term, hasEvents, listEvents }: ExportActionsProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const [isDenied, setIsDenied] = useState(false);
  const { isBusy, errorCode, submit } = useSubmission();

  async function exportToDevice(): Promise<void> {
    const result = await syncDeviceCalendar(device.deviceCalendar, term, listEvents());
    setIsDenied(result === 'denied');
    if (result === 'synced') showToast({ message: t('timetable.export.synced') });
  }

  async function shareFile(): Promise<void> {
    const text = buildIcsText(listEvents(), device.clock.getNow());
    await device.sharing.shareFiles([
      { name: `nextbell-${term.id}.ics`, mimeType: 'text/calendar', text },
    ]);
  }

  return (
    <>
      <ActionFeedback subject="export" isDenied={isDenied} errorCode={errorCode} />
      <Column gap={8}>
        <Button
          icon="calendar-outline"
          label={t('timetable.export.toDevice')}
          isBusy={isBusy}
          onPress={() => submit(exportToDevice)}
        />
        <Text variant="caption" color="quiet" align="center">
          {t('timetable.export.toDeviceHint')}
        </Text>
      </Column>
      {hasEvents && (
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('timetable.export.toFile')}
          onPress={() => submit(shareFile)}
        />
      )}
    </>
  );
}
