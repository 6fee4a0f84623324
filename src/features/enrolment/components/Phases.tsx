import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { formatInterval } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { useLastBoundary, useToday } from '@/shared/runtime/useNow';
import { useItems } from '@/shared/schedule/useItems';
import { createPhaseSource } from '../data/phaseSource';
import { announcedPhasesQuery } from '../data/queries';
import type { Phase } from '../model/phases';
import { PhaseCountdown } from './PhaseCountdown';
import { PhaseSheet } from './PhaseSheet';

const phaseSource = createPhaseSource(phase => [phase]);
const SOURCE_ICONS = {
  own: { icon: 'create-outline', tone: 'purple' },
  notice: { icon: 'megaphone-outline', tone: 'orange' },
  calendar: { icon: 'calendar-outline', tone: 'blue' },
} as const;

export function Phases(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const today = useToday();
  const schedule = useSchedule();
  const { data: announcedPhases, errorCode } = useCachedQuery(announcedPhasesQuery);
  const allPhases = useItems(phaseSource, schedule);
  const now = useLastBoundary(allPhases);
  const [editor, setEditor] = useState<{ phase: Phase | null } | null>(null);
  const phases = allPhases.filter(({ end }) => end > now);
  const addAction = { label: t('enrolment.addPhase'), onPress: () => setEditor({ phase: null }) };

  function openPhase(phase: Phase): void {
    if (phase.source === 'own') setEditor({ phase });
    else openUrl(phase.url ?? schedule.campusData.links.calendar);
  }

  function renderSummary(): ReactNode {
    if (phases[0]) return <PhaseCountdown phase={phases[0]} />;
    if (announcedPhases === null && errorCode === null) return <SkeletonRows />;
    return (
      <EmptyState
        icon="alarm-outline"
        tone="orange"
        title={t('enrolment.noPhasesTitle')}
        message={t(errorCode ? 'enrolment.noticesUnavailable' : 'enrolment.noPhasesMessage')}
        action={addAction}
      />
    );
  }

  return (
    <>
      {renderSummary()}
      {phases.length > 0 && (
        <Deferred>
          <Section title={t('enrolment.phases')} action={addAction}>
            <RowGroup>
              {phases.map(phase => (
                <ListRow
                  key={phase.id}
                  {...SOURCE_ICONS[phase.source]}
                  title={t(`enrolment.phase.${phase.kind}`)}
                  subtitle={formatInterval(phase, today)}
                  onPress={() => openPhase(phase)}
                />
              ))}
            </RowGroup>
          </Section>
        </Deferred>
      )}
      {editor && <PhaseSheet phase={editor.phase} onClose={() => setEditor(null)} />}
    </>
  );
}
