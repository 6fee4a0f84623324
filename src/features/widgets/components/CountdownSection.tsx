import { areOverlapping, MINUTE_MS } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { RowGroup } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { formatDuration } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { NotificationSettingsBanner } from '@/shared/runtime/NotificationSettingsBanner';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useAreNotificationsDenied } from '@/shared/runtime/useAreNotificationsDenied';
import { useNow } from '@/shared/runtime/useNow';
import { countdownSettingsRecord } from '../data/timelineInputs';
import { listCountdowns, type CountdownKind, type TimelineInputs } from '../model/buildTimeline';
import { CLASS_LEAD_MS, EXAM_LEAD_MS } from '../model/countdowns';
import { CountdownCard } from './CountdownCard';

export function CountdownSection({ inputs }: { inputs: TimelineInputs }): ReactNode {
  const { t } = useTranslation();
  const { device, records } = useRuntime();
  const settings = inputs.countdownSettings;
  const areNotificationsDenied = useAreNotificationsDenied();
  const now = useNow();
  const currentMinute = { start: now, end: now + MINUTE_MS };
  const running = listCountdowns(inputs, now).filter(countdown =>
    areOverlapping(countdown, currentMinute),
  );
  const usesLiveActivities = Platform.OS === 'ios';

  async function setEnabled(kind: CountdownKind, isEnabled: boolean): Promise<void> {
    if (isEnabled && !usesLiveActivities) await device.notifier.requestPermission();
    await records.patch(countdownSettingsRecord, { [kind]: isEnabled });
  }

  return (
    <Section title={t('widgets.countdowns.title')}>
      <Column gap={12}>
        {areNotificationsDenied && !usesLiveActivities && (
          <NotificationSettingsBanner title={t('widgets.countdowns.notificationsOff')} />
        )}
        {running.map(countdown => (
          <CountdownCard key={countdown.id} countdown={countdown} />
        ))}
        <RowGroup>
          <SwitchRow
            icon="school-outline"
            tone="green"
            title={t('widgets.countdowns.class')}
            subtitle={t('widgets.countdowns.classHint', {
              duration: formatDuration(CLASS_LEAD_MS),
            })}
            isChecked={settings.class}
            onChange={isEnabled => runAction(setEnabled('class', isEnabled))}
          />
          <SwitchRow
            icon="create-outline"
            tone="pink"
            title={t('widgets.countdowns.exam')}
            subtitle={t('widgets.countdowns.examHint', { duration: formatDuration(EXAM_LEAD_MS) })}
            isChecked={settings.exam}
            onChange={isEnabled => runAction(setEnabled('exam', isEnabled))}
          />
          <SwitchRow
            icon="timer-outline"
            tone="orange"
            title={t('widgets.countdowns.timer')}
            subtitle={t('widgets.countdowns.timerHint')}
            isChecked={settings.timer}
            onChange={isEnabled => runAction(setEnabled('timer', isEnabled))}
          />
        </RowGroup>
        {running.length === 0 && <Footnote>{t('widgets.countdowns.none')}</Footnote>}
        {usesLiveActivities && <Footnote>{t('widgets.countdowns.iosNote')}</Footnote>}
      </Column>
    </Section>
  );
}
