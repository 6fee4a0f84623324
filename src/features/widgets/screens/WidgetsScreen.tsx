import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lockSettingsRecord } from '@/features/lock';
import { Footnote } from '@/shared/design-system/Footnote';
import { Screen } from '@/shared/design-system/Screen';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRecord } from '@/shared/storage/useRecord';
import { CountdownSection } from '../components/CountdownSection';
import { SetupGuide } from '../components/SetupGuide';
import { WidgetGallery } from '../components/WidgetGallery';
import { useTimeline } from '../data/useTimeline';

export function WidgetsScreen(): ReactNode {
  const { t } = useTranslation();
  const timeline = useTimeline();
  const isLockEnabled = useRecord(lockSettingsRecord).isEnabled;
  return (
    <Screen title={t('widgets.title')}>
      <WidgetGallery timeline={timeline} />
      {isLockEnabled && <Footnote>{t('widgets.titlesHidden')}</Footnote>}
      <Deferred>
        <CountdownSection countdowns={timeline.countdowns} />
        <SetupGuide />
      </Deferred>
    </Screen>
  );
}
