import type { BellTimes } from '@nextbell/contract';
import { sumBy } from 'es-toolkit/math';
import { memo, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { formatWeekday, isChineseActive } from '../i18n/format';
import { useTranslation } from '../i18n/useTranslation';
import { Text } from './Text';
import { createStyles } from './theme';
import { CARD_SHADOW, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS } from './tokens';
import { Touchable } from './Touchable';
import { WeekGridBlockView, type WeekGridBlock } from './WeekGridBlockView';
import { buildColumns, countVisiblePeriods, listVisibleWeekdays } from './weekGridLayout';

export type { WeekGridBlock } from './WeekGridBlockView';

// At a font scale of 1. All of them grow with the text.
const HEADER_HEIGHT = 48;
const ROW_HEIGHT = 54;
const AXIS_WIDTH = 40;
const SCROLLING_LANE_WIDTH = 68;
/** Chinese wraps between any two characters. Other scripts need room for whole words. */
const MIN_LANE_WIDTH = { chinese: MIN_TOUCH_SIZE, other: 48 };
const BORDER_WIDTH = 1;

export interface WeekGridDay {
  weekday: number;
  /** Shown below the weekday, e.g. the day of the month. */
  caption?: string;
  accessibilityLabel?: string;
  isToday?: boolean;
  /** Shades the column and labels it, e.g. with a holiday's name. */
  note?: string;
  /** Drawn above the column's blocks. */
  renderOverlay?: (metrics: { rowHeight: number; periodCount: number }) => ReactNode;
  onPress?: () => void;
}

interface WeekGridProps {
  blocks: readonly WeekGridBlock[];
  bellTimes: BellTimes;
  /** Decorates the columns. It does not decide which ones are shown. */
  days?: readonly WeekGridDay[];
  firstWeekday?: number;
}

/** The row labels, and the lines that run behind the columns. */
const PeriodRows = memo(function PeriodRows({
  bellTimes,
  periodCount,
  scale,
}: {
  bellTimes: BellTimes;
  periodCount: number;
  scale: number;
}): ReactNode {
  const styles = useStyles();
  const labelSize = { width: AXIS_WIDTH * scale };
  return bellTimes.slice(0, periodCount).map(([startTime], index) => (
    <View key={index} style={[styles.periodRow, { height: ROW_HEIGHT * scale }]}>
      <Text variant="label" align="center" style={labelSize}>
        {index + 1}
      </Text>
      <Text variant="micro" color="quiet" align="center" style={[styles.time, labelSize]}>
        {startTime}
      </Text>
    </View>
  ));
});

function DayHeader({ day, height }: { day: WeekGridDay; height: number }): ReactNode {
  useTranslation();
  const styles = useStyles();
  const { weekday, caption, isToday, onPress } = day;
  const content = (
    <View style={[styles.dayLabel, isToday && styles.today]}>
      <Text variant={caption ? 'caption' : 'label'} color={isToday ? 'onAccent' : 'quiet'}>
        {formatWeekday(weekday)}
      </Text>
      {caption ? (
        <Text variant="strong" color={isToday ? 'onAccent' : 'main'}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={day.accessibilityLabel} onPress={onPress} style={{ height }}>
      {content}
    </Touchable>
  ) : (
    <View style={{ height }}>{content}</View>
  );
}

/** Keeps one identity across renders, so that a new `onPress` does not render its block again. */
function useBlockPressHandler(blocks: readonly WeekGridBlock[]): (blockId: string) => void {
  const blocksRef = useRef(blocks);
  useEffect(() => {
    blocksRef.current = blocks;
  }, [blocks]);
  return useCallback(
    blockId => blocksRef.current.find(({ id }) => id === blockId)?.onPress?.(),
    [],
  );
}

/**
 * A week of periods. Weekend columns and evening rows appear when a block uses them. Overlapping
 * blocks sit side by side, and the days scroll sideways when they would become too narrow to read.
 */
export function WeekGrid({ blocks, bellTimes, days, firstWeekday = 1 }: WeekGridProps): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const scale = Math.max(window.fontScale, 1);
  // Starts at the width of a page's content, so that the first frame needs no measurement.
  const [width, setWidth] = useState(Math.min(window.width, MAX_CONTENT_WIDTH) - 2 * PAGE_MARGIN);

  const pressBlock = useBlockPressHandler(blocks);

  const usedWeekdays = blocks.map(block => block.weekday);
  const columns = buildColumns(blocks, listVisibleWeekdays(usedWeekdays, firstWeekday));
  const periodCount = countVisiblePeriods(blocks);
  const headerHeight = HEADER_HEIGHT * scale;
  const rowHeight = ROW_HEIGHT * scale;
  const totalLaneCount = sumBy(columns, column => column.laneCount);
  const fittingLaneWidth = (width - 2 * BORDER_WIDTH - AXIS_WIDTH * scale) / totalLaneCount;
  const isScrolling =
    fittingLaneWidth < MIN_LANE_WIDTH[isChineseActive() ? 'chinese' : 'other'] * scale;
  const laneWidth = isScrolling ? SCROLLING_LANE_WIDTH * scale : fittingLaneWidth;

  const columnViews = columns.map(({ weekday, placedBlocks, laneCount }) => {
    const day = days?.find(candidate => candidate.weekday === weekday) ?? { weekday };
    return (
      <View key={weekday} style={{ width: laneWidth * laneCount }}>
        <DayHeader day={day} height={headerHeight} />
        <View style={[{ height: rowHeight * periodCount }, day.note ? styles.shaded : null]}>
          {day.note ? (
            <Text variant="micro" color="soft" align="center" style={styles.note}>
              {day.note}
            </Text>
          ) : null}
          {placedBlocks.map(({ block, ...lane }) => (
            <WeekGridBlockView
              key={block.id}
              {...block}
              {...lane}
              onPress={block.onPress && pressBlock}
              columnWidth={laneWidth * laneCount}
              rowHeight={rowHeight}
              fontScale={scale}
            />
          ))}
          {day.renderOverlay?.({ rowHeight, periodCount })}
        </View>
      </View>
    );
  });

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports a width of 0.
        if (layout.width > 0) setWidth(layout.width);
      }}
      style={styles.card}
    >
      <View aria-hidden style={{ marginTop: headerHeight }}>
        <PeriodRows bellTimes={bellTimes} periodCount={periodCount} scale={scale} />
      </View>
      <View style={[styles.columns, { left: AXIS_WIDTH * scale }]}>
        {isScrolling ? (
          <ScrollView horizontal tabIndex={0}>
            {columnViews}
          </ScrollView>
        ) : (
          columnViews
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
    overflow: 'hidden',
  },
  periodRow: { justifyContent: 'center', gap: 2, borderTopWidth: 1, borderColor: colors.line },
  time: { fontWeight: '400', letterSpacing: -0.25 },
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  dayLabel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 4,
    marginRight: 2,
    borderRadius: RADIUS.field,
  },
  today: { backgroundColor: tones.accent.ink },
  shaded: { backgroundColor: colors.well },
  note: { paddingTop: 8, letterSpacing: -0.4 },
}));
