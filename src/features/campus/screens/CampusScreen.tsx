import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { TransitSummary } from '@/features/transit';
import { ChoiceLink } from '@/shared/design-system/ChoiceLink';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { TabHeader } from '@/shared/design-system/TabHeader';
import { createStyles } from '@/shared/design-system/theme';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { CampusStatusRows } from '../components/CampusStatusRows';
import { CampusTiles } from '../components/CampusTiles';

export function CampusScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const campusChoice = useCampusChoice(schedule);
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
      <CampusStatusRows schedule={schedule} campusId={campusId} />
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
