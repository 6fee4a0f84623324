import { t } from 'i18next';
import type { Contribution } from '@/shared/schedule/contribution';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { classmatesRecord } from './records';

export const classmatesContribution: Contribution = {
  localData: defineItemSource(
    () => ({ classmates: classmatesRecord }),
    ({ classmates }) =>
      classmates.length === 0
        ? []
        : [
            {
              key: 'classmates',
              label: t('classmates.localData', { count: classmates.length }),
              value: classmates,
            },
          ],
  ),
};
