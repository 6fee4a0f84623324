import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchedule } from '@/features/schedule';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';

export function RoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const campusChoice = useCampusChoice(useSchedule());
  return (
    <Screen title={t('rooms.title')}>
      <Segments {...campusChoice} />
    </Screen>
  );
}
