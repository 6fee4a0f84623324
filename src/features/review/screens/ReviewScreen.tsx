import type { ReactNode } from 'react';
import { TimetableStatus, useSchedule } from '@/features/schedule';
import { ChoiceLink } from '@/shared/design-system/ChoiceLink';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useToday } from '@/shared/runtime/useNow';
import { useTermParam } from '@/shared/schedule/useTermParam';
import { TermStory } from '../components/TermStory';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const today = useToday();
  const requestedTermId = useTermParam();
  const { calendar } = useSchedule().campusData;
  const termIds = calendar.terms
    .filter(term => term.startDate <= today)
    .map(term => term.id)
    .reverse();
  const schedule = useSchedule(termIds.find(termId => termId === requestedTermId) ?? termIds[0]);

  return (
    <Screen
      title={t('review.title')}
      isRefreshable
      actions={
        termIds.length > 1 && (
          <ChoiceLink
            label={t('review.term')}
            options={termIds.map(termId => ({ value: termId, label: termId }))}
            value={schedule.termId}
            onChange={term => navigate('review', { term })}
          />
        )
      }
    >
      <TimetableStatus schedule={schedule} />
      <TermStory key={schedule.termId} schedule={schedule} />
    </Screen>
  );
}
