import { CAMPUS_IDS, type CampusId } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { formatMinutes } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatCampusName } from '@/shared/schedule/format';
import { useRecord } from '@/shared/storage/useRecord';
import { HomeSection } from '../components/HomeSection';
import { commuteRecord, estimateCommuteMinutes, MAX_COMMUTE_MINUTES } from '../model/commute';

const MINUTE_CHOICES = [
  5,
  10,
  15,
  20,
  25,
  30,
  35,
  40,
  45,
  50,
  60,
  70,
  80,
  90,
  105,
  120,
  150,
  MAX_COMMUTE_MINUTES,
];

function TravelTimeRow({ campusId }: { campusId: CampusId }): ReactNode {
  const { t } = useTranslation();
  const { campusData, records } = useRuntime();
  const commute = useRecord(commuteRecord);
  const estimate = estimateCommuteMinutes(campusData, commute, campusId);
  const automaticLabel =
    estimate === null
      ? t('commute.notSet')
      : t('commute.estimated', { duration: formatMinutes(estimate) });

  function saveOverride(minutes: number | null): void {
    runAction(
      records.update(commuteRecord, current => ({
        ...current,
        overrideMinutes: { ...current.overrideMinutes, [campusId]: minutes },
      })),
    );
  }

  return (
    <ChoiceRow
      icon="bus-outline"
      tone="blue"
      label={formatCampusName(campusData, campusId)}
      subtitle={commute.home && estimate === null ? t('commute.tooFar') : undefined}
      options={[
        { value: null, label: automaticLabel },
        ...MINUTE_CHOICES.map(value => ({ value, label: formatMinutes(value) })),
      ]}
      value={commute.overrideMinutes[campusId]}
      onChange={saveOverride}
    />
  );
}

export function CommuteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('commute.title')}>
      <HomeSection />
      <Deferred>
        <Section title={t('commute.travelTime')}>
          <RowGroup>
            {CAMPUS_IDS.map(campusId => (
              <TravelTimeRow key={campusId} campusId={campusId} />
            ))}
          </RowGroup>
          <Text variant="caption" color="quiet">
            {t('commute.travelHint')}
          </Text>
        </Section>
      </Deferred>
    </Screen>
  );
}
