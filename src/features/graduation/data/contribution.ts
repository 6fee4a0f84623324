import { t } from 'i18next';
import type { Contribution } from '@/shared/schedule/contribution';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { auditSettingsRecord } from './settings';

export const graduationContribution: Contribution = {
  localData: defineItemSource(
    () => ({ settings: auditSettingsRecord }),
    ({ settings }) =>
      settings === auditSettingsRecord.initialValue
        ? []
        : [{ label: t('graduation.localData'), key: 'auditSettings', value: settings }],
  ),
};
