import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordUseSheet } from '@/features/auth';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <ListRow
          icon="key-outline"
          tone="yellow"
          title={t('auth.passwordUse.title')}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon="information-circle-outline"
          tone="teal"
          title={t('settings.version', { version: system.getAppVersion() })}
          subtitle={t('auth.unofficial')}
        />
      </RowGroup>
      {isSheetOpen && <PasswordUseSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
