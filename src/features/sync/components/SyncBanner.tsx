import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { formatTimestamp, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { retrySync } from '@/shared/sync/syncService';
import { useSyncStatus } from '../data/useSyncStatus';

export function RefusalBanner({ refusedCount }: { refusedCount: number }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  if (refusedCount === 0) return null;
  return (
    <Banner
      tone="red"
      title={t('sync.refused', { count: refusedCount })}
      message={t('sync.refusedHint')}
      action={{ label: t('common.retry'), onPress: () => retrySync(runtime) }}
    />
  );
}

/** For screens that show synced data. Renders nothing while sync works. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { isOffline, refusedCount, lastSyncedAt } = useSyncStatus();
  if (!isOffline) return <RefusalBanner refusedCount={refusedCount} />;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={joinDetails(
        t('common.offline'),
        lastSyncedAt !== null &&
          t('common.updatedAt', { time: formatTimestamp(lastSyncedAt, today) }),
      )}
      message={t('sync.offlineHint')}
    />
  );
}
