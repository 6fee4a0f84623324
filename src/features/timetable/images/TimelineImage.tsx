import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themes } from '@/shared/design-system/tokens';
import type { PlacedBlock } from '@/shared/design-system/weekGridLayout';
import { formatWeekday } from '@/shared/i18n/format';
import type { PatternBlock } from '../model/weeklyPattern';
import { countLanes, ImageText, type ImageSize, type TimetableImageProps } from './parts';

const { colors, text, tones } = themes.dark;
const MARGIN = 24;
const HEADER_HEIGHT = 50;
const AXIS_HEIGHT = 20;
const LABEL_WIDTH = 46;
const PERIOD_WIDTH = 54;
const LANE_HEIGHT = 66;
const STOP_SIZE = 12;

export function getTimelineSize(props: TimetableImageProps): ImageSize {
  return {
    width: 2 * MARGIN + LABEL_WIDTH + props.bellTimes.length * PERIOD_WIDTH,
    height: 2 * MARGIN + HEADER_HEIGHT + AXIS_HEIGHT + countLanes(props) * LANE_HEIGHT,
  };
}

function ClassSegment({ block, laneIndex }: PlacedBlock<PatternBlock>): ReactNode {
  const { ink } = tones[block.tone];
  const frame = {
    top: laneIndex * LANE_HEIGHT,
    left: LABEL_WIDTH + (block.periodStart - 1) * PERIOD_WIDTH,
    width: (block.periodEnd - block.periodStart + 1) * PERIOD_WIDTH,
  };
  const stop = <View style={[styles.stop, { borderColor: ink }]} />;
  return (
    <View style={[styles.segment, frame]}>
      <View style={styles.route}>
        {stop}
        <View style={[styles.line, { backgroundColor: ink }, block.isDashed && styles.trialLine]} />
        {stop}
      </View>
      <ImageText numberOfLines={2} style={styles.name}>
        {block.title}
      </ImageText>
      <ImageText numberOfLines={1} style={[styles.caption, { color: ink }]}>
        {block.caption}
      </ImageText>
    </View>
  );
}

/** A landscape chart in the manner of a metro map: one line per day, with time running across. */
export function TimelineImage({
  title,
  subtitle,
  columns,
  bellTimes,
}: TimetableImageProps): ReactNode {
  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <ImageText style={styles.title}>{title}</ImageText>
        <ImageText style={styles.subtitle}>{subtitle}</ImageText>
      </View>
      <View style={styles.axis}>
        {bellTimes.map(([startTime]) => (
          <ImageText key={startTime} style={styles.time}>
            {startTime}
          </ImageText>
        ))}
      </View>
      {columns.map(({ weekday, placedBlocks, laneCount }) => (
        <View key={weekday} style={{ height: laneCount * LANE_HEIGHT }}>
          <View style={styles.track} />
          <ImageText style={styles.weekday}>{formatWeekday(weekday)}</ImageText>
          {placedBlocks.map(placed => (
            <ClassSegment key={placed.block.id} {...placed} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: MARGIN, backgroundColor: colors.page },
  header: { height: HEADER_HEIGHT, flexDirection: 'row', justifyContent: 'space-between' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', color: text.main },
  subtitle: { fontSize: 12, lineHeight: 30, color: text.quiet },
  axis: { height: AXIS_HEIGHT, flexDirection: 'row', paddingLeft: LABEL_WIDTH },
  time: { width: PERIOD_WIDTH, fontSize: 10, color: text.quiet },
  track: {
    position: 'absolute',
    top: 9,
    left: LABEL_WIDTH,
    right: 0,
    height: 2,
    backgroundColor: colors.line,
  },
  weekday: { fontSize: 13, lineHeight: 20, fontWeight: '800', color: text.main },
  segment: { position: 'absolute', paddingRight: 4 },
  route: { height: 20, flexDirection: 'row', alignItems: 'center' },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    borderWidth: 3,
    borderRadius: STOP_SIZE / 2,
    backgroundColor: colors.page,
  },
  line: { flex: 1, height: 5, marginHorizontal: -1 },
  trialLine: { height: 1 },
  name: { fontSize: 12, lineHeight: 14, fontWeight: '600', color: text.main },
  caption: { fontSize: 11, lineHeight: 14 },
});
