import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { campusStatusQuery } from '@/features/campus-status';
import { ClosureStatusRow } from '@/features/notices';
import { useSchedule } from '@/features/schedule';
import { TransitSummary } from '@/features/transit';
import { WeatherSummaryRow } from '@/features/weather';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Segments } from '@/shared/design-system/Segments';
import { TabHeader } from '@/shared/design-system/TabHeader';
import { localizeText } from '@/shared/i18n/format';
import { DestinationTiles } from '@/shared/navigation/DestinationTiles';
import { Deferred } from '@/shared/runtime/Deferred';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';

export function CampusScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const campusChoice = useCampusChoice(schedule);
  const result = useCachedQuery(campusStatusQuery);
  const campusId = campusChoice.value;

  return (
    <Screen isRefreshable>
      <TabHeader
        title={t('campus.title')}
        subtitle={localizeText(schedule.campusData.schoolName)}
      />
      <Segments {...campusChoice} />
      <QueryState result={result}>
        {() => (
          <RowGroup>
            <WeatherSummaryRow campusId={campusId} />
            <ClosureStatusRow schedule={schedule} />
          </RowGroup>
        )}
      </QueryState>
      <Deferred>
        <Section title={t('campus.getAround')}>
          <DestinationTiles ids={['transit', 'weather']} params={{ campus: campusId }} />
        </Section>
        <TransitSummary venue={{ campusId, rooms: [] }} />
      </Deferred>
    </Screen>
  );
}
