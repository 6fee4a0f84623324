import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';

const IOS_TOPICS = [
  { id: 'homeScreen', hint: 'homeScreenIos', icon: 'apps-outline', tone: 'teal' },
  { id: 'lockScreen', hint: 'lockScreenIos', icon: 'lock-closed-outline', tone: 'blue' },
  { id: 'watch', hint: 'watchIos', icon: 'watch-outline', tone: 'green' },
  { id: 'controls', hint: 'controlsIos', icon: 'toggle-outline', tone: 'orange' },
  { id: 'voice', hint: 'voiceIos', icon: 'mic-outline', tone: 'pink' },
  { id: 'focus', hint: 'focusIos', icon: 'moon-outline', tone: 'purple' },
  { id: 'quickActions', hint: 'quickActionsHint', icon: 'flash-outline', tone: 'yellow' },
] as const;

const ANDROID_TOPICS = [
  { id: 'homeScreen', hint: 'homeScreenAndroid', icon: 'apps-outline', tone: 'teal' },
  { id: 'controls', hint: 'controlsAndroid', icon: 'toggle-outline', tone: 'orange' },
  { id: 'quickActions', hint: 'quickActionsHint', icon: 'flash-outline', tone: 'yellow' },
] as const;

export function SetupGuide(): ReactNode {
  const { t } = useTranslation();
  const topics = Platform.OS === 'ios' ? IOS_TOPICS : ANDROID_TOPICS;
  return (
    <Section title={t('widgets.guide.title')}>
      <RowGroup>
        {topics.map(({ id, hint, icon, tone }) => (
          <ListRow
            key={id}
            icon={icon}
            tone={tone}
            title={t(`widgets.guide.${id}`)}
            subtitle={t(`widgets.guide.${hint}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
