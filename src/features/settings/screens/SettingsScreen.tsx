import type { ReactNode } from 'react';
import { SyncSection } from '@/features/sync';
import { TranslationSettings } from '@/features/translation';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DestinationRows } from '@/shared/navigation/DestinationRows';
import { Deferred } from '@/shared/runtime/Deferred';
import { AboutSection } from '../components/AboutSection';
import { DisplaySection } from '../components/DisplaySection';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutButton } from '../components/SignOutButton';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      <Deferred>
        <DestinationRows ids={['review']} />
        <Section title={t('settings.day')}>
          <DestinationRows ids={['reminders', 'commute', 'calendarExport']} />
        </Section>
        <Section title={t('settings.personalization')}>
          <DestinationRows ids={['theme', 'arrange', 'features', 'widgets']} />
        </Section>
        <DisplaySection />
        <TranslationSettings />
        <Section title={t('settings.security')}>
          <DestinationRows ids={['lock', 'permissions', 'privacy']} />
        </Section>
        <SyncSection />
        <AboutSection />
        <SignOutButton />
      </Deferred>
    </Screen>
  );
}
