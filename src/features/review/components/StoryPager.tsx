import { clamp } from 'es-toolkit/math';
import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { createStyles } from '@/shared/design-system/theme';
import { PAGE_MARGIN, RADIUS } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useStagedItems } from '@/shared/runtime/useStagedItems';
import { CARD_SIZE } from '../cards/canvas';
import type { ReviewExport } from '../data/useReviewExport';
import type { ReviewCard } from '../model/types';
import { getCardScale, ScaledCard } from './ScaledCard';

const CARD_GAP = 12;

interface StoryPagerProps {
  cards: ReviewCard[];
  termId: string;
  cardIndex: number;
  onCardIndexChange: (cardIndex: number) => void;
  setCardView: ReviewExport['setCardView'];
}

/** Every card stays mounted, because an export captures them all. */
export function StoryPager({
  cards,
  termId,
  cardIndex,
  onCardIndexChange,
  setCardView,
}: StoryPagerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const stagedCards = useStagedItems(cards, 1);
  const windowSize = useWindowDimensions();
  const [pagerWidth, setPagerWidth] = useState(windowSize.width);
  const scale = getCardScale(pagerWidth, windowSize.height);
  const cardWidth = CARD_SIZE.width * scale;
  const pageWidth = cardWidth + CARD_GAP;

  /** Wraps around at both ends. */
  async function scrollByCards(offset: number): Promise<void> {
    const targetIndex = (cardIndex + offset + cards.length) % cards.length;
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    scrollRef.current?.scrollTo({ x: targetIndex * pageWidth, animated: !isMotionReduced });
  }

  return (
    <Column gap={4} style={styles.pager}>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        scrollEventThrottle={32}
        onLayout={event => setPagerWidth(event.nativeEvent.layout.width)}
        // Keeps the current card centered when the window is resized.
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({ x: cardIndex * pageWidth, animated: false })
        }
        onScroll={({ nativeEvent }) =>
          onCardIndexChange(
            clamp(Math.round(nativeEvent.contentOffset.x / pageWidth), 0, cards.length - 1),
          )
        }
        contentContainerStyle={{
          gap: CARD_GAP,
          paddingHorizontal: (pagerWidth - cardWidth) / 2,
        }}
      >
        {stagedCards.map(card => (
          <ScaledCard
            key={card.kind}
            card={card}
            termId={termId}
            scale={scale}
            canvasRef={view => setCardView(card.kind, view)}
          />
        ))}
      </ScrollView>
      <Deferred>
        <Row justify="center">
          <IconButton
            icon="chevron-back"
            label={t('review.previous')}
            onPress={() => void scrollByCards(-1)}
          />
          <Row
            accessible
            role="img"
            aria-live="polite"
            aria-label={t('review.position', { number: cardIndex + 1, total: cards.length })}
            gap={6}
          >
            {cards.map((card, index) => (
              <View
                key={card.kind}
                style={[styles.dot, index === cardIndex && styles.currentDot]}
              />
            ))}
          </Row>
          <IconButton
            icon="chevron-forward"
            label={t('review.next')}
            onPress={() => void scrollByCards(1)}
          />
        </Row>
      </Deferred>
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  pager: { marginHorizontal: -PAGE_MARGIN, marginBottom: -12 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  currentDot: { width: 20, backgroundColor: tones.accent.ink },
}));
