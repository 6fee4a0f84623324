import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TimetableStatus, useSchedule } from '@/features/schedule';
import { ChoiceLink } from '@/shared/design-system/ChoiceLink';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import { useNow, useToday } from '@/shared/runtime/useNow';
import type { Schedule } from '@/shared/schedule/types';
import { useTermParam } from '@/shared/schedule/useTermParam';
import { getCardScale, ScaledCard } from '../components/ScaledCard';
import { TermStory } from '../components/TermStory';
import { buildCover } from '../model/buildReview';

/** The story's first card, which needs none of the term's figures. */
function Cover({ schedule }: { schedule: Schedule }): ReactNode {
  const { width, height } = useWindowDimensions();
  const card = buildCover(schedule, useNow());
  return (
    card && <ScaledCard card={card} termId={schedule.termId} scale={getCardScale(width, height)} />
  );
}

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const today = useToday();
  const isOpening = useIsScreenOpening();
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
      {isOpening ? (
        <Cover schedule={schedule} />
      ) : (
        <>
          <TimetableStatus schedule={schedule} />
          <TermStory key={schedule.termId} schedule={schedule} />
        </>
      )}
    </Screen>
  );
}
