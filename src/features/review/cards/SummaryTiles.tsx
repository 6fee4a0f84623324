import { chunk } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/shared/design-system/Layout';
import { describeCard } from '../model/describeCard';
import { fitFontSize } from '../model/fitText';
import type { StatisticCard } from '../model/types';
import { CONTENT_WIDTH, PALETTES } from './canvas';
import { CanvasText } from './CanvasText';

const TILE_GAP = 8;
const TILE_PADDING = 12;
const MAX_ROW_COUNT = 4;

function SummaryTile({ card, isWide }: { card: StatisticCard; isWide: boolean }): ReactNode {
  const { background, ink, accent } = PALETTES[card.kind];
  const { heading, figure } = describeCard(card);
  const tileWidth = isWide ? CONTENT_WIDTH : (CONTENT_WIDTH - TILE_GAP) / 2;
  const size = fitFontSize(figure, {
    width: tileWidth - 2 * TILE_PADDING,
    min: 16,
    max: isWide ? 48 : 36,
  });
  return (
    <Column
      isFlexible
      justify="space-between"
      style={[styles.tile, { backgroundColor: background }]}
    >
      <CanvasText size={14} color={ink} numberOfLines={2}>
        {heading}
      </CanvasText>
      <CanvasText size={size} weight="800" color={accent} numberOfLines={2}>
        {figure}
      </CanvasText>
    </Column>
  );
}

/** Every statistic in its card's colors. A course's name needs a whole row. */
export function SummaryTiles({ statistics }: { statistics: StatisticCard[] }): ReactNode {
  const courseCards = statistics.filter(card => card.kind === 'topCourse');
  const otherCards = statistics.filter(card => card.kind !== 'topCourse');
  const columnCount = statistics.length < MAX_ROW_COUNT ? 1 : 2;
  const rows = [...chunk(otherCards, columnCount), ...chunk(courseCards, 1)];
  return (
    <Column isFlexible gap={TILE_GAP}>
      {rows.map((cards, rowIndex) => (
        <Row key={rowIndex} isFlexible gap={TILE_GAP} align="stretch">
          {cards.map(card => (
            <SummaryTile key={card.kind} card={card} isWide={cards.length === 1} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { padding: TILE_PADDING, borderRadius: 18 } });
