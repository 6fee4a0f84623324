import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { campusStatusQuery } from '@/features/campus-status';
import { LibraryStatusRow } from '@/features/library';
import { ClosureStatusRow } from '@/features/notices';
import { useSchedule } from '@/features/schedule';
import { TransitSummary } from '@/features/transit';
import { WeatherSummaryRow } from '@/features/weather';
import { QueryBanner } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceLink } from '@/shared/design-system/ChoiceLink';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { TabHeader } from '@/shared/design-system/TabHeader';
import { createStyles } from '@/shared/design-system/theme';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { CampusTiles } from '../components/CampusTiles';

export function CampusScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const campusChoice = useCampusChoice(schedule);
  const result = useCachedQuery(campusStatusQuery);
  const campusId = campusChoice.value;

  return (
    <Screen isRefreshable>
      <Row>
        <Column isFlexible>
          <TabHeader title={t('campus.title')} />
          <Row style={styles.campusSwitch}>
            <ChoiceLink {...campusChoice} />
          </Row>
        </Column>
        <IconButton
          isRaised
          icon="search-outline"
          label={t('common.search')}
          onPress={() => navigate('search')}
        />
      </Row>
      <QueryBanner result={result} />
      <RowGroup>
        <LibraryStatusRow campusId={campusId} />
        <WeatherSummaryRow campusId={campusId} />
        <ClosureStatusRow schedule={schedule} />
      </RowGroup>
      <Deferred>
        <CampusTiles campusId={campusId} />
        <TransitSummary venue={{ campusId, rooms: [] }} />
      </Deferred>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  // Keeps the 44-point target without making the header taller than one with a subtitle.
  campusSwitch: { marginTop: -10, marginBottom: -12 },
}));
