import { memo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ReminderPrompt } from '@/features/reminders';
import { getTimetableQuery } from '@/features/schedule';
import { findDepartureMeeting } from '@/features/transit';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { FadeIn } from '@/shared/design-system/FadeIn';
import { SECTION_GAP } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useClockSelector } from '@/shared/runtime/useNow';
import { useRecord } from '@/shared/storage/useRecord';
import { useCardList } from '@/shared/sync';
import { getCardColumn, type CardColumn } from '../model/cardColumns';
import { listVisibleCards, type CardId } from '../model/cardLayout';
import { cardComponents } from './cards';
import type { TodayCardProps } from './StatusCard';

const IsolatedCard = memo(function IsolatedCard({
  id,
  ...cardProps
}: TodayCardProps & { id: CardId }): ReactNode {
  const { t } = useTranslation();
  const CardComponent = cardComponents[id];
  return (
    <ErrorBoundary
      resetKeys={[cardProps.schedule]}
      fallbackRender={({ resetErrorBoundary }) => (
        <Banner
          title={t('today.cardFailed', { card: t(`today.cards.${id}`) })}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      )}
    >
      <CardComponent {...cardProps} />
    </ErrorBoundary>
  );
});

/** Renders the cards of `column`, or all of them if it is omitted. */
export function TodayCards({
  column,
  ...cardProps
}: TodayCardProps & { column?: CardColumn }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { schedule } = cardProps;
  const layout = useCardList('today');
  const timetable = useRecord(getTimetableQuery(schedule.termId).record);
  const isLeavingSoon = useClockSelector(now => findDepartureMeeting(schedule, now) !== null);
  if (!layout) return null;

  const cards = listVisibleCards(layout, isLeavingSoon)
    .filter(id => column === undefined || getCardColumn(layout, id) === column)
    .map(id => <IsolatedCard key={id} id={id} {...cardProps} />);
  if (column === 'leading') return <FadeIn style={{ gap: SECTION_GAP }}>{cards}</FadeIn>;

  return (
    <FadeIn style={{ gap: SECTION_GAP }}>
      {cards}
      <ReminderPrompt />
      {schedule.hasTimetable && !timetable?.courses.length && (
        <Button
          variant="secondary"
          icon="checkbox-outline"
          label={t('schedule.picker.title')}
          onPress={() => navigate('coursePicker')}
        />
      )}
      <Button
        variant="link"
        icon="options-outline"
        label={t('today.arrange.action')}
        onPress={() => navigate('arrange')}
      />
    </FadeIn>
  );
}
