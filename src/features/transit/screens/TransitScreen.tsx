import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { ChipGroup } from '@/shared/design-system/Chip';
import { Column } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { BestOptionCard } from '../components/BestOptionCard';
import { ShuttleTimes } from '../components/ShuttleTimes';
import { StopSections } from '../components/StopSections';
import { transitQuery } from '../data/transitQuery';

const MODES = ['bus', 'metro', 'bike', 'shuttle'] as const;

export function TransitScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const campusChoice = useCampusChoice(schedule);
  const params = useDestinationParams();
  const [mode, setMode] = useState(MODES.find(value => value === params.mode) ?? 'bus');
  const result = useCachedQuery(transitQuery, { isEnabled: mode !== 'shuttle' });

  return (
    <Screen title={t('transit.title')} isRefreshable>
      <Column gap={8}>
        <Segments {...campusChoice} />
        <ChipGroup
          label={t('transit.mode.label')}
          options={MODES.map(value => ({ value, label: t(`transit.mode.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </Column>
      {mode === 'shuttle' ? (
        <ShuttleTimes schedule={schedule} campusId={campusChoice.value} />
      ) : (
        <>
          <QueryState result={result}>
            {transit => (
              <>
                <BestOptionCard transit={transit} campusId={campusChoice.value} mode={mode} />
                <Deferred>
                  <StopSections transit={transit} campusId={campusChoice.value} mode={mode} />
                </Deferred>
              </>
            )}
          </QueryState>
          <Deferred>
            <Text variant="caption" color="quiet">
              {t('transit.credit', { agency: t(`transit.agency.${mode}`) })}
            </Text>
          </Deferred>
        </>
      )}
    </Screen>
  );
}
