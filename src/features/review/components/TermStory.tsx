import { useState, type ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Footnote } from '@/shared/design-system/Footnote';
import { ListRow } from '@/shared/design-system/ListRow';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Text } from '@/shared/design-system/Text';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import type { Schedule } from '@/shared/schedule/types';
import { useReview } from '../data/useReview';
import { useReviewExport } from '../data/useReviewExport';
import { formatCardLabel } from '../model/describeCard';
import { getVideoSeconds } from '../model/videoFrames';
import { StoryPager } from './StoryPager';

function ExportProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('review.preparing', { percent: Math.round(fraction * 100) });
  return (
    <Card>
      <Text variant="strong" isTabular>
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
}

function EmptyStory(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <EmptyState
      icon="sparkles-outline"
      tone="purple"
      title={t('review.empty')}
      message={t('review.emptyHint')}
      action={{ label: t('review.openTimetable'), onPress: () => navigate('timetable') }}
    />
  );
}

export function TermStory({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  // Not stored, so that grades are never shared because of an earlier choice.
  const [includesGrades, setIncludesGrades] = useState(false);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const { cards, hasGrades } = useReview(schedule, includesGrades);
  const { progress, setCardView, shareImages, shareVideo } = useReviewExport(schedule.termId);
  const cardIndex = Math.min(scrolledIndex, cards.length - 1);
  const card = cards[cardIndex];
  if (!card) return schedule.hasTimetable && <EmptyStory />;

  return (
    <>
      <StoryPager
        cards={cards}
        termId={schedule.termId}
        cardIndex={cardIndex}
        onCardIndexChange={setScrolledIndex}
        setCardView={setCardView}
      />
      {isLargeText && <Text>{formatCardLabel(card)}</Text>}
      {progress === null ? (
        <Deferred>
          <Button
            icon="share-outline"
            label={t('review.shareCard')}
            onPress={() => shareImages([card])}
          />
          <RowGroup>
            <ListRow
              icon="videocam-outline"
              tone="pink"
              title={t('review.shareVideo')}
              subtitle={t('review.videoLength', { seconds: getVideoSeconds(cards.length) })}
              onPress={() => shareVideo(cards)}
            />
            <ListRow
              icon="images-outline"
              tone="blue"
              title={t('review.shareAll')}
              onPress={() => shareImages(cards)}
            />
            {hasGrades === true && (
              <SwitchRow
                icon="ribbon-outline"
                tone="yellow"
                title={t('review.includeGrades')}
                subtitle={t('review.includeGradesHint')}
                isChecked={includesGrades}
                onChange={setIncludesGrades}
              />
            )}
            {hasGrades === false && (
              <ListRow
                icon="ribbon-outline"
                tone="neutral"
                title={t('review.includeGrades')}
                subtitle={t('review.noGrades')}
              />
            )}
          </RowGroup>
        </Deferred>
      ) : (
        <ExportProgress fraction={progress} />
      )}
      <Deferred>
        <Footnote>{t('review.basis')}</Footnote>
      </Deferred>
    </>
  );
}
