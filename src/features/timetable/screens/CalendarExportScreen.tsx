import type { Term } from '@nextbell/contract';
import { countBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { useTermExams, type Exam } from '@/features/exams';
import { TimetableStatus, useSchedule } from '@/features/schedule';
import { setMembership } from '@/shared/collections';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Column } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { formatDateRange, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import { useTermParam } from '@/shared/schedule/useTermParam';
import { ExportActions } from '../components/ExportActions';
import { listExamEvents } from '../model/examEvents';
import {
  EXPORT_KINDS,
  getExportKind,
  listMeetingEvents,
  listTermMeetings,
  type ExportEvent,
  type ExportKind,
} from '../model/exportEvents';

const KIND_APPEARANCE = {
  classes: { icon: 'book-outline', tone: 'green' },
  exams: { icon: 'document-text-outline', tone: 'orange' },
  ownEntries: { icon: 'repeat-outline', tone: 'teal' },
} as const;

interface ExportFormProps {
  schedule: Schedule;
  term: Term;
  meetings: Meeting[];
  exams: Exam[];
}

function ExportForm({ schedule, term, meetings, exams }: ExportFormProps): ReactNode {
  const { t } = useTranslation();
  const [excludedKinds, setExcludedKinds] = useState<ExportKind[]>([]);
  const countByKind = { ...countBy(meetings, getExportKind), exams: exams.length };
  const kinds = EXPORT_KINDS.filter(kind => countByKind[kind] > 0);
  const countEvents = (kind: ExportKind): number =>
    excludedKinds.includes(kind) ? 0 : countByKind[kind];
  const eventCount = sumBy(kinds, countEvents);

  function listEvents(): ExportEvent[] {
    const events = [...listMeetingEvents(schedule), ...listExamEvents(exams)];
    return events.filter(event => !excludedKinds.includes(event.kind));
  }

  return (
    <>
      <GradientCard>
        <Column gap={2}>
          <Text color="onGradientSoft">{joinDetails(term.id, formatDateRange(term))}</Text>
          <Text variant="display" color="onGradient">
            {t('timetable.export.eventCount', { count: eventCount })}
          </Text>
        </Column>
        <GradientStats
          stats={kinds.map(kind => ({
            label: t(`timetable.export.kinds.${kind}`),
            value: String(countEvents(kind)),
          }))}
        />
        <Text color="onGradientSoft">{t('timetable.export.leftOut')}</Text>
      </GradientCard>
      <Deferred>
        <TimetableStatus schedule={schedule} />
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
        <ExportActions term={term} hasEvents={eventCount > 0} listEvents={listEvents} />
      </Deferred>
    </>
  );
}

export function CalendarExportScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule(useTermParam());
  const exams = useTermExams(schedule);
  const meetings = listTermMeetings(schedule);
  const { term, hasTimetable } = schedule;

  // An export without the stored exams would delete their events from the phone's calendar.
  const canExport = term && exams && meetings.length + exams.length > 0;

  return (
    <Screen title={t('timetable.export.title')}>
      {canExport ? (
        <ExportForm schedule={schedule} term={term} meetings={meetings} exams={exams} />
      ) : (
        <>
          <TimetableStatus schedule={schedule} />
          {hasTimetable && exams && (
            <EmptyState
              icon="calendar-clear-outline"
              title={t('timetable.export.empty')}
              message={t('timetable.export.emptyMessage')}
            />
          )}
        </>
      )}
    </Screen>
  );
}
