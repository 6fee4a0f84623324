import type { ReactNode } from 'react';
import { localDataSource } from '@/features/contributions';
import { useSchedule } from '@/features/schedule';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { FieldError } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { LocalData } from '@/shared/schedule/contribution';
import { useItems } from '@/shared/schedule/useItems';
import { useUnsentChanges } from '@/shared/sync/outbox';
import { exportLocalData } from '../data/exportLocalData';

function useLocalData(): readonly LocalData[] {
  const { t } = useTranslation();
  const entries = useItems(localDataSource, useSchedule());
  const changes = useUnsentChanges();
  if (changes.length === 0) return entries;
  const label = t('sync.waiting', { count: changes.length });
  return [{ key: 'unsentChanges', label, value: changes }, ...entries];
}

/** Lists what signing out would erase for good, and offers to export it. */
export function LocalDataWarning(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const entries = useLocalData();
  const { isBusy, errorCode, submit } = useSubmission();
  if (entries.length === 0) return null;

  return (
    <>
      <Banner
        icon="phone-portrait-outline"
        tone="orange"
        title={t('settings.signOut.localOnly')}
        message={entries.map(({ label }) => label).join('\n')}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('settings.signOut.export')}
        isBusy={isBusy}
        onPress={() => submit(() => exportLocalData(runtime, entries))}
      />
      {errorCode && <FieldError message={t(`errors.${errorCode}`)} />}
    </>
  );
}
