import type { ReactNode } from 'react';
import { Footnote } from '@/shared/design-system/Footnote';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DestinationRows } from '@/shared/navigation/DestinationRows';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const version = useRuntime().device.system.getAppVersion();
  return (
    <Section title={t('settings.about')} detail={t('settings.version', { version })}>
      <DestinationRows ids={['feedback', 'licenses']} />
      <Footnote>{t('auth.unofficial')}</Footnote>
    </Section>
  );
}
