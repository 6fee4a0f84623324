import { areOverlapping, HOUR_MS, type Interval } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { listFreeIntervals } from '@/shared/schedule/clashes';
import type { RoomDay } from '../model/bookingRules';
import { listSteps, roundUpToStep } from '../model/selection';

interface TimelineBlockProps {
  range: Interval;
  interval: Interval;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Covers the part of its parent that `interval` takes of `range`. */
export function TimelineBlock({ range, interval, style, children }: TimelineBlockProps): ReactNode {
  const styles = useTrackStyles();
  if (!areOverlapping(range, interval)) return null;
  const toPercent = (durationMs: number): `${number}%` =>
    `${(100 * Math.max(durationMs, 0)) / (range.end - range.start)}%`;
  const position = {
    left: toPercent(interval.start - range.start),
    right: toPercent(range.end - interval.end),
  };
  return <View style={[styles.block, position, style]}>{children}</View>;
}

interface TimelineTrackProps {
  day: RoomDay;
  range: Interval;
  height: number;
  children?: ReactNode;
}

/** A room's free, taken and unavailable times along `range`. */
export function TimelineTrack({ day, range, height, children }: TimelineTrackProps): ReactNode {
  const styles = useTrackStyles();
  const renderBlocks = (intervals: Interval[], style: ViewStyle): ReactNode =>
    intervals.map((interval, index) => (
      <TimelineBlock key={index} range={range} interval={interval} style={style} />
    ));
  const elapsed = { start: 0, end: roundUpToStep(day.now) };
  const hours = listSteps(range, HOUR_MS).map(start => ({ start, end: start + HOUR_MS }));

  return (
    <View style={[styles.track, styles.free, { height }]}>
      {renderBlocks([elapsed, ...listFreeIntervals(range, day.bookableHours)], styles.unavailable)}
      {renderBlocks(hours, styles.hour)}
      {renderBlocks(day.room.busyIntervals, styles.taken)}
      {renderBlocks(
        day.ownBookings.filter(booking => booking.roomId === day.room.id),
        styles.own,
      )}
      {children}
    </View>
  );
}

export const useTrackStyles = createStyles(({ colors, text, tones }) => ({
  track: { borderRadius: RADIUS.block, overflow: 'hidden' },
  block: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  hour: { borderLeftWidth: 1, borderColor: colors.card },
  free: { backgroundColor: tones.accent.tint },
  unavailable: { backgroundColor: colors.well },
  taken: {
    backgroundColor: colors.border,
    borderWidth: 1,
    borderColor: text.quiet,
    borderRadius: 4,
  },
  own: { backgroundColor: tones.blue.ink, borderRadius: 4 },
}));
