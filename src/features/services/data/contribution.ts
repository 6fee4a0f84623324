import { t } from 'i18next';
import type { Contribution } from '@/shared/schedule/contribution';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { fitnessInputsRecord, tuitionInputsRecord } from './records';

export const servicesContribution: Contribution = {
  localData: defineItemSource(
    () => ({ tuition: tuitionInputsRecord, fitness: fitnessInputsRecord }),
    value => {
      const texts = [...Object.values(value.tuition), ...Object.values(value.fitness.results)];
      return texts.some(Boolean)
        ? [{ label: t('services.localData'), key: 'calculators', value }]
        : [];
    },
  ),
};
