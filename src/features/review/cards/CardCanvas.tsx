import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { formatMinutes } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import { describeCard, type CardText } from '../model/describeCard';
import { fitFontSize } from '../model/fitText';
import type { ReviewCard } from '../model/types';
import { CARD_PADDING, CARD_SIZE, CONTENT_WIDTH, PALETTES, type Palette } from './canvas';
import { CanvasText } from './CanvasText';
import { BookStack, RankingBars, WeekdayBars } from './charts';
import { BellOrbits, Checkboxes, DayDots, DayRays } from './illustrations';
import { SummaryTiles } from './SummaryTiles';

const WORDMARK_STYLE = { flex: 1, fontSize: 18, lineHeight: 24, letterSpacing: -0.5 };

function CardArtwork({ card }: { card: Exclude<ReviewCard, { kind: 'summary' }> }): ReactNode {
  switch (card.kind) {
    case 'cover':
      return <BellOrbits courseCount={card.courses.length} />;
    case 'classHours':
      return <DayRays minutesByDay={card.minutesByDay} />;
    case 'busiestDay':
      return <WeekdayBars minutesByWeekday={card.minutesByWeekday} weekday={card.weekday} />;
    case 'topCourse':
      return (
        <RankingBars
          ranking={card.ranking}
          palette={PALETTES.topCourse}
          formatValue={formatMinutes}
        />
      );
    case 'streak':
      return <DayDots minutesByDay={card.minutesByDay} />;
    case 'tasks':
      return <Checkboxes doneCount={card.doneCount} totalCount={card.totalCount} />;
    case 'books':
      return <BookStack titles={card.titles} />;
    case 'grades':
      return <RankingBars ranking={card.ranking} palette={PALETTES.grades} formatValue={String} />;
  }
}

function CardHeadline({ text, palette }: { text: CardText; palette: Palette }): ReactNode {
  const isOpening = useIsScreenOpening();
  const figureSize = fitFontSize(text.figure, { width: CONTENT_WIDTH, min: 40, max: 104 });
  return (
    <Column gap={4}>
      <CanvasText size={20} weight="700" color={palette.ink} numberOfLines={2}>
        {text.heading}
      </CanvasText>
      <CanvasText size={figureSize} weight="800" color={palette.accent} numberOfLines={3}>
        {text.figure}
      </CanvasText>
      {!isOpening && (
        <CanvasText size={17} weight="500" color={palette.ink} numberOfLines={2}>
          {text.caption}
        </CanvasText>
      )}
    </Column>
  );
}

export const CardCanvas = memo(function CardCanvas({
  card,
  termId,
}: {
  card: ReviewCard;
  termId: string;
}): ReactNode {
  const { t } = useTranslation();
  const palette = PALETTES[card.kind];
  return (
    <Column gap={20} style={[styles.canvas, { backgroundColor: palette.background }]}>
      {card.kind === 'summary' ? (
        <Column isFlexible gap={14}>
          <CanvasText size={24} weight="800" color={palette.accent} numberOfLines={2}>
            {t('review.summary.heading')}
          </CanvasText>
          <SummaryTiles statistics={card.statistics} />
        </Column>
      ) : (
        <Column isFlexible justify="space-between">
          <CardHeadline text={describeCard(card)} palette={palette} />
          <Deferred>
            <CardArtwork card={card} />
          </Deferred>
        </Column>
      )}
      <Deferred>
        <Row>
          <Text
            variant="wordmark"
            allowFontScaling={false}
            style={{ ...WORDMARK_STYLE, color: palette.ink }}
          >
            {t('common.appName')}
          </Text>
          <CanvasText size={15} color={palette.ink} style={styles.term}>
            {termId}
          </CanvasText>
        </Row>
      </Deferred>
    </Column>
  );
});

const styles = StyleSheet.create({
  canvas: { ...CARD_SIZE, padding: CARD_PADDING, paddingTop: 40, paddingBottom: 24 },
  term: { flex: 1, textAlign: 'right' },
});
