import { clamp } from 'es-toolkit/math';
import { type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN, RADIUS } from '@/shared/design-system/tokens';
import { CARD_SIZE } from '../cards/canvas';
import { CardCanvas } from '../cards/CardCanvas';
import { formatCardLabel } from '../model/describeCard';
import type { ReviewCard } from '../model/types';

/** The window height that is left for the bars, the pager's controls and the share button. */
const RESERVED_HEIGHT = 290;
/** Keeps the smallest text on a card at 11 points. */
const MIN_SCALE = 0.79;
/** Leaves the edge of the next card visible on a phone. */
const MAX_SCALE = 0.9;

export function getCardScale(availableWidth: number, windowHeight: number): number {
  const fittingScale = Math.min(
    (availableWidth - 2 * PAGE_MARGIN) / CARD_SIZE.width,
    (windowHeight - RESERVED_HEIGHT) / CARD_SIZE.height,
  );
  return clamp(fittingScale, MIN_SCALE, MAX_SCALE);
}

interface ScaledCardProps {
  card: ReviewCard;
  termId: string;
  scale: number;
  /** Receives the unscaled canvas. */
  canvasRef?: Ref<View>;
}

export function ScaledCard({ card, termId, scale, canvasRef }: ScaledCardProps): ReactNode {
  const size = { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale };
  return (
    <View accessible role="img" aria-label={formatCardLabel(card)} style={[styles.frame, size]}>
      <View style={[styles.scaledCanvas, { transform: [{ scale }] }]}>
        <View ref={canvasRef} collapsable={false}>
          <CardCanvas card={card} termId={termId} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.largeCard, overflow: 'hidden' },
  scaledCanvas: { ...CARD_SIZE, transformOrigin: 'left top' },
});
