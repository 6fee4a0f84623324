import { t } from 'i18next';
import type { Contribution } from '@/shared/schedule/contribution';
import type { DatedItem } from '@/shared/schedule/datedItem';
import { listPhaseReminders, phaseReminderType } from '../model/phaseReminders';
import type { Phase } from '../model/phases';
import { createPhaseSource } from './phaseSource';
import { announcedPhasesQuery } from './queries';

const HIGHLIGHT_LEAD_DAYS = 3;

function toDatedItem({ id, kind, source, start, end, url }: Phase): DatedItem {
  return {
    id: `enrolment/${id}`,
    kind: 'enrolment',
    title: t(`enrolment.phase.${kind}`),
    source: t(`enrolment.source.${source}`),
    interval: { start, end },
    leadDays: HIGHLIGHT_LEAD_DAYS,
    url,
    link: { id: 'enrolment' },
    icon: phaseReminderType.icon,
    tone: phaseReminderType.tone,
  };
}

export const enrolmentContribution: Contribution = {
  datedItems: createPhaseSource(phase => [toDatedItem(phase)]),
  reminders: {
    titleKey: 'enrolment.title',
    types: [phaseReminderType],
    source: createPhaseSource(listPhaseReminders),
  },
  service: {
    async refresh(runtime) {
      const { refreshQuery } = await import('@/shared/api/queryClient');
      await refreshQuery(runtime, announcedPhasesQuery);
    },
  },
};
