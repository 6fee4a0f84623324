import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { formatTimestamp, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';
import { useUnsentChanges } from '@/shared/sync/outbox';
import { useSyncStatus } from '../data/useSyncStatus';
import { RefusalBanner } from './SyncBanner';

export function SyncSection(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { isOffline, refusedCount, lastSyncedAt } = useSyncStatus();
  const changes = useUnsentChanges();
  const waitingCollections = [...new Set(changes.map(change => change.collection))];

  return (
    <Section title={t('sync.title')}>
      <RefusalBanner refusedCount={refusedCount} />
      <RowGroup>
        <ListRow
          icon={isOffline ? 'cloud-offline-outline' : 'sync-outline'}
          tone={isOffline ? 'neutral' : 'green'}
          title={
            lastSyncedAt === null
              ? t('sync.never')
              : t('sync.lastSynced', { time: formatTimestamp(lastSyncedAt, today) })
          }
          subtitle={changes.length === 0 ? t('sync.nothingWaiting') : undefined}
          trailing={isOffline && <Badge tone="neutral" label={t('common.offline')} />}
        />
        {changes.length > 0 && (
          <ListRow
            icon="cloud-upload-outline"
            tone="orange"
            title={t('sync.waiting', { count: changes.length })}
            subtitle={joinList(waitingCollections.map(name => t(`sync.collections.${name}`)))}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="quiet">
        {t('sync.scope')}
      </Text>
    </Section>
  );
}
