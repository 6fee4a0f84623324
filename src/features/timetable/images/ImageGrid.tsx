import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneColors } from '@/shared/design-system/tokens';
import type { PlacedBlock } from '@/shared/design-system/weekGridLayout';
import { formatWeekday } from '@/shared/i18n/format';
import type { PatternBlock } from '../model/weeklyPattern';
import { ImageText, toPercent, type TimetableImageProps } from './parts';

export const GRID_HEADER_HEIGHT = 26;
const LINE_HEIGHT = 13;
const BLOCK_INSET = 10;

interface ImageGridProps extends Pick<TimetableImageProps, 'columns' | 'bellTimes'> {
  rowHeight: number;
  labelColor: string;
  lineColor: string;
  getBlockColors: (block: PatternBlock) => ToneColors;
}

function GridBlock({
  placed: { block, laneIndex, laneCount },
  rowHeight,
  colors: { ink, tint },
}: {
  placed: PlacedBlock<PatternBlock>;
  rowHeight: number;
  colors: ToneColors;
}): ReactNode {
  const height = (block.periodEnd - block.periodStart + 1) * rowHeight;
  const lineCount = Math.max(1, Math.floor((height - BLOCK_INSET) / LINE_HEIGHT));
  const captionLineCount = block.caption ? Math.floor((lineCount + 1) / 3) : 0;
  const frame = {
    top: (block.periodStart - 1) * rowHeight,
    left: toPercent(laneIndex / laneCount),
    width: toPercent(1 / laneCount),
    height,
  };
  return (
    <View style={[styles.blockFrame, frame]}>
      <View
        style={[
          styles.block,
          block.isDashed ? [styles.dashed, { borderColor: ink }] : { backgroundColor: tint },
        ]}
      >
        <ImageText
          numberOfLines={lineCount - captionLineCount}
          style={[styles.name, { color: ink }]}
        >
          {block.title}
        </ImageText>
        {captionLineCount > 0 && (
          <ImageText numberOfLines={captionLineCount} style={[styles.caption, { color: ink }]}>
            {block.caption}
          </ImageText>
        )}
      </View>
    </View>
  );
}

/** A week that always fits its parent's width, unlike the scrolling grid on screen. */
export function ImageGrid(props: ImageGridProps): ReactNode {
  const { columns, bellTimes, rowHeight, labelColor, lineColor, getBlockColors } = props;
  return (
    <View style={styles.grid}>
      {bellTimes.map(([startTime]) => (
        <View key={startTime} style={[styles.row, { height: rowHeight, borderColor: lineColor }]}>
          <ImageText style={[styles.caption, { color: labelColor }]}>{startTime}</ImageText>
        </View>
      ))}
      <View style={styles.columns}>
        {columns.map(({ weekday, placedBlocks, laneCount }) => (
          <View key={weekday} style={{ flex: laneCount }}>
            <ImageText style={[styles.weekday, { color: labelColor }]}>
              {formatWeekday(weekday)}
            </ImageText>
            <View style={{ height: rowHeight * bellTimes.length }}>
              {placedBlocks.map(placed => (
                <GridBlock
                  key={placed.block.id}
                  placed={placed}
                  rowHeight={rowHeight}
                  colors={getBlockColors(placed.block)}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingTop: GRID_HEADER_HEIGHT },
  row: { paddingTop: 4, borderTopWidth: 1 },
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 32, flexDirection: 'row' },
  weekday: {
    height: GRID_HEADER_HEIGHT,
    fontSize: 12,
    lineHeight: 20,
    fontWeight: '700',
    textAlign: 'center',
  },
  blockFrame: { position: 'absolute', padding: 1, paddingTop: 2 },
  block: { flex: 1, paddingTop: 4, paddingLeft: 4, borderRadius: 8, overflow: 'hidden' },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  name: { fontSize: 11, lineHeight: LINE_HEIGHT, fontWeight: '600', letterSpacing: -0.3 },
  caption: { fontSize: 10, lineHeight: LINE_HEIGHT },
});
