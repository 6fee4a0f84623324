import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { Banner } from '@/shared/design-system/Banner';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { LeaveForm } from '../components/LeaveForm';
import { createSickDraft } from '../model/initialDraft';

export function SickLeaveScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime().device;
  const schedule = useSchedule();
  const [draft] = useState(() => createSickDraft(schedule, clock.getNow(), t('leave.sick.reason')));
  return (
    <Screen title={t('leave.sick.title')}>
      {draft.days.length === 0 && (
        <Banner tone="blue" icon="bed-outline" title={t('leave.sick.noClassesLeft')} />
      )}
      <LeaveForm schedule={schedule} initialDraft={draft} />
    </Screen>
  );
}
