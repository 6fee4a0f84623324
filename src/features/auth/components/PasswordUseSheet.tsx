import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Sheet } from '@/shared/design-system/Sheet';
import { useTranslation } from '@/shared/i18n/useTranslation';

const TOPICS = [
  { key: 'phone', icon: 'phone-portrait-outline', tone: 'green' },
  { key: 'server', icon: 'swap-horizontal-outline', tone: 'blue' },
  { key: 'lockout', icon: 'shield-checkmark-outline', tone: 'purple' },
  { key: 'signOut', icon: 'trash-outline', tone: 'orange' },
] as const;

export function PasswordUseSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('auth.passwordUse.title')} onClose={onClose}>
      <RowGroup>
        {TOPICS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`auth.passwordUse.${key}.title`)}
            subtitle={t(`auth.passwordUse.${key}.body`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
