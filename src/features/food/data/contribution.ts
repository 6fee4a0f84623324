import { t } from 'i18next';
import type { Contribution, LocalData } from '@/shared/schedule/contribution';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { ownPlacesRecord, wheelOptionsRecord } from './records';

export const foodContribution: Contribution = {
  localData: defineItemSource(
    () => ({ places: ownPlacesRecord, wheelOptions: wheelOptionsRecord }),
    ({ places, wheelOptions }): LocalData[] =>
      [
        {
          key: 'foodPlaces',
          value: places,
          label: t('food.localPlaces', { count: places.length }),
        },
        { key: 'wheelOptions', value: wheelOptions ?? [], label: t('food.wheel.title') },
      ].filter(({ value }) => value.length > 0),
  ),
};
