import type { Term } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTermExams } from '@/features/exams';
import { TimetableStatus, useSchedule } from '@/features/schedule';
import { useSubmission } from '@/shared/api/useSubmission';
import { setMembership } from '@/shared/collections';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Column } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { showToast } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { formatDateRange, joinDetails } from '@/shared/i18n/format';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useTermParam } from '@/shared/schedule/useTermParam';
import { ActionFeedback } from '../components/ActionFeedback';
import { syncDeviceCalendar } from '../data/syncDeviceCalendar';
import { listExamEvents } from '../model/examEvents';
import {
  buildIcsText,
  EXPORT_KINDS,
  listMeetingEvents,
  type ExportEvent,
  type ExportKind,
} from '../model/exportEvents';

const KIND_APPEARANCE = {
  classes: { icon: 'book-outline', tone: 'green' },
  exams: { icon: 'document-text-outline', tone: 'orange' },
  ownEntries: { icon: 'repeat-outline', tone: 'teal' },
} as const;

function ExportForm({ term, allEvents }: { term: Term; allEvents: ExportEvent[] }): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const [excludedKinds, setExcludedKinds] = useState<ExportKind[]>([]);
  const [isDenied, setIsDenied] = useState(false);
  const { isBusy, errorCode, submit } = useSubmission();
  const kinds = EXPORT_KINDS.filter(kind => allEvents.some(event => event.kind === kind));
  const events = allEvents.filter(event => !excludedKinds.includes(event.kind));

  async function exportToDevice(): Promise<void> {
    const result = await syncDeviceCalendar(device.deviceCalendar, term, events);
    setIsDenied(result === 'denied');
    if (result === 'synced') showToast({ message: t('timetable.export.synced') });
  }

  async function shareFile(): Promise<void> {
    const text = buildIcsText(events, device.clock.getNow());
    await device.sharing.shareFiles([
      { name: `nextbell-${term.id}.ics`, mimeType: 'text/calendar', text },
    ]);
  }

  return (
    <>
      <GradientCard>
        <Column gap={2}>
          <Text color="onGradientSoft">{joinDetails(term.id, formatDateRange(term))}</Text>
          <Text variant="display" color="onGradient">
            {t('timetable.export.eventCount', { count: events.length })}
          </Text>
        </Column>
        <GradientStats
          stats={kinds.map(kind => ({
            label: t(`timetable.export.kinds.${kind}`),
            value: String(events.filter(event => event.kind === kind).length),
          }))}
        />
        <Text color="onGradientSoft">{t('timetable.export.leftOut')}</Text>
      </GradientCard>
      <Section title={t('timetable.export.include')}>
        <RowGroup>
          {kinds.map(kind => (
            <SwitchRow
              key={kind}
              {...KIND_APPEARANCE[kind]}
              title={t(`timetable.export.kinds.${kind}`)}
              isChecked={!excludedKinds.includes(kind)}
              onChange={isIncluded =>
                setExcludedKinds(setMembership(excludedKinds, kind, !isIncluded))
              }
            />
          ))}
        </RowGroup>
      </Section>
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
      {events.length > 0 && (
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

export function CalendarExportScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule(useTermParam());
  const exams = useTermExams(schedule);
  const events = [...listMeetingEvents(schedule), ...listExamEvents(exams)];

  return (
    <Screen title={t('timetable.export.title')}>
      <TimetableStatus schedule={schedule} />
      {schedule.term && events.length > 0 ? (
        <ExportForm term={schedule.term} allEvents={events} />
      ) : (
        schedule.hasTimetable && (
          <EmptyState
            icon="calendar-clear-outline"
            title={t('timetable.export.empty')}
            message={t('timetable.export.emptyMessage')}
          />
        )
      )}
    </Screen>
  );
}
