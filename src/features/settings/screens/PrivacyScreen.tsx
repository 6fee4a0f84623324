import { useState, type ReactNode } from 'react';
import { PasswordUseSheet } from '@/features/auth';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { SummaryCard } from '@/shared/design-system/SummaryCard';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { DeleteCloudDataButton } from '../components/DeleteCloudDataButton';

const TOPICS = [
  { id: 'phone', icon: 'phone-portrait-outline', tone: 'green' },
  { id: 'cloud', icon: 'cloud-outline', tone: 'blue' },
  { id: 'server', icon: 'swap-horizontal-outline', tone: 'purple' },
  { id: 'google', icon: 'map-outline', tone: 'orange' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen title={t('settings.privacy.title')}>
      <SummaryCard
        icon="eye-off-outline"
        title={t('settings.privacy.summary')}
        message={t('settings.privacy.hint')}
      />
      <Deferred>
        <RowGroup>
          {TOPICS.map(({ id, ...tile }) => (
            <ListRow
              key={id}
              {...tile}
              title={t(`settings.privacy.${id}.title`)}
              subtitle={t(`settings.privacy.${id}.body`)}
            />
          ))}
          <ListRow
            icon="key-outline"
            tone="yellow"
            title={t('auth.passwordUse.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        </RowGroup>
        <DeleteCloudDataButton />
      </Deferred>
      {isSheetOpen && <PasswordUseSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
