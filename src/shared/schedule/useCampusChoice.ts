import { CAMPUS_IDS, campusIdSchema, type CampusId } from '@nextbell/contract';
import { useState } from 'react';
import type { ChoiceProps } from '../design-system/Chip';
import { useTranslation } from '../i18n/useTranslation';
import { useDestinationParams } from '../navigation/useNavigate';
import { useClockSelector } from '../runtime/useNow';
import { formatCampusName } from './format';
import { getCurrentCampusId } from './meetings';
import type { Schedule } from './types';

/** Defaults to the `campus` route parameter, or else to the campus of the next class. */
export function useCampusChoice(schedule: Schedule): ChoiceProps<CampusId> {
  const { t } = useTranslation();
  const linkedCampusId = campusIdSchema.safeParse(useDestinationParams().campus).data;
  const currentCampusId = useClockSelector(now => getCurrentCampusId(schedule, now));
  const [selectedCampusId, setSelectedCampusId] = useState<CampusId>();
  return {
    label: t('common.campus'),
    options: CAMPUS_IDS.map(value => ({
      value,
      label: formatCampusName(schedule.campusData, value),
    })),
    value: selectedCampusId ?? linkedCampusId ?? currentCampusId,
    onChange: setSelectedCampusId,
  };
}
