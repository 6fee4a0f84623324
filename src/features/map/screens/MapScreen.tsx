import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchedule } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { localizeText } from '@/shared/i18n/format';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const campusChoice = useCampusChoice(schedule);
  return (
    <Screen title={t('map.title')}>
      <Segments {...campusChoice} />
      <RowGroup>
        {schedule.campusData.campuses[campusChoice.value].buildings.map(({ id, name }) => (
          <ListRow key={id} title={localizeText(name)} value={id} />
        ))}
      </RowGroup>
    </Screen>
  );
}
