import type { ReactNode } from 'react';
import { Footnote } from '@/shared/design-system/Footnote';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { CountdownSection } from '../components/CountdownSection';
import { SetupGuide } from '../components/SetupGuide';
import { WidgetGallery } from '../components/WidgetGallery';
import { useTimelineInputs } from '../data/useTimelineInputs';

export function WidgetsScreen(): ReactNode {
  const { t } = useTranslation();
  const inputs = useTimelineInputs();
  return (
    <Screen title={t('widgets.title')}>
      <WidgetGallery inputs={inputs} />
      <Deferred>
        {inputs.isLockEnabled && <Footnote>{t('widgets.titlesHidden')}</Footnote>}
        <CountdownSection inputs={inputs} />
        <SetupGuide />
      </Deferred>
    </Screen>
  );
}
