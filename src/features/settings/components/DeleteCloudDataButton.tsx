import { useState, type ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { ConfirmSheet } from '@/shared/design-system/ConfirmSheet';
import { runAction, showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { listSyncedItems, SYNCED_COLLECTIONS } from '@/shared/sync';
import { deleteCloudData } from '@/shared/sync/syncService';
import { exportLocalData } from '../data/exportLocalData';

export function DeleteCloudDataButton(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  async function exportSyncedItems(): Promise<void> {
    const entries = SYNCED_COLLECTIONS.map(async ({ name, record }) => ({
      key: name,
      label: t(`sync.collections.${name}`),
      value: listSyncedItems(await runtime.records.load(record)),
    }));
    await exportLocalData(runtime, await Promise.all(entries));
  }

  async function confirmDeletion(): Promise<void> {
    await deleteCloudData(runtime);
    showToast({ message: t('settings.privacy.deletion.done') });
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.privacy.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.privacy.deletion.title')}
          message={t('settings.privacy.deletion.message')}
          confirmLabel={t('settings.privacy.deletion.confirm')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        >
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('settings.signOut.export')}
            onPress={() => runAction(exportSyncedItems())}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
