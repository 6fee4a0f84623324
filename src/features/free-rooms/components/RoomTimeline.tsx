import {
  areOverlapping,
  isInInterval,
  toInstant,
  toSchoolDate,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createStyles } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import type { FreeRoom } from '../model/freeRooms';

const DAY_START_TIME = '08:00';
const DAY_END_TIME = '22:00';

/** The teaching day as a bar: busy times in gray, and the free time from `instant` in the accent. */
export function RoomTimeline({
  freeRoom,
  instant,
}: {
  freeRoom: FreeRoom;
  instant: Instant;
}): ReactNode {
  const styles = useStyles();
  const date = toSchoolDate(instant);
  const day = { start: toInstant(date, DAY_START_TIME), end: toInstant(date, DAY_END_TIME) };

  function getSegmentStyle({ start, end }: Interval): ViewStyle {
    const percentPerMs = 100 / (day.end - day.start);
    return {
      left: `${(start - day.start) * percentPerMs}%`,
      width: `${(end - start) * percentPerMs}%`,
    };
  }

  return (
    <View aria-hidden style={styles.track}>
      {freeRoom.busyIntervals
        .filter(interval => areOverlapping(interval, day))
        .map((interval, index) => (
          <View key={index} style={[styles.segment, getSegmentStyle(interval)]} />
        ))}
      {isInInterval(instant, day) && (
        <View
          style={[
            styles.segment,
            styles.free,
            getSegmentStyle({ start: instant, end: freeRoom.freeUntil ?? day.end }),
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: {
    height: 4,
    marginTop: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  segment: {
    position: 'absolute',
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  free: { backgroundColor: tones.accent.ink },
}));
