import { HOUR_MS, toClockTime, type Interval } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { formatTimeRange, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatCourseName } from '@/shared/schedule/format';
import type { Meeting } from '@/shared/schedule/types';
import { listAvailableIntervals, type RoomDay } from '../model/bookingRules';
import { listSteps, selectByDrag } from '../model/selection';
import { TimelineBlock, TimelineTrack, useTrackStyles } from './TimelineTrack';

const TRACK_HEIGHT = 64;
/** A drag must start sideways, so that the page still scrolls from here. */
const DRAG_THRESHOLD = 6;
const LABEL_STEP_MS = 2 * HOUR_MS;
const MAX_LABEL_SCALE = 1.3;

interface TimelineProps {
  day: RoomDay;
  range: Interval;
  meetings: Meeting[];
  selection: Interval | null;
  isSelectionValid: boolean;
  onSelect: (selection: Interval) => void;
}

function HourLabels({ range }: { range: Interval }): ReactNode {
  const styles = useStyles();
  const halfWidthMs = HOUR_MS / 2;
  const labelRange = { start: range.start + halfWidthMs, end: range.end - halfWidthMs };
  return (
    <View aria-hidden style={styles.labels}>
      {listSteps(labelRange, LABEL_STEP_MS).map(instant => (
        <TimelineBlock
          key={instant}
          range={range}
          interval={{ start: instant - halfWidthMs, end: instant + halfWidthMs }}
        >
          <Text
            variant="micro"
            color="quiet"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {toClockTime(instant).slice(0, 2)}
          </Text>
        </TimelineBlock>
      ))}
    </View>
  );
}

function ClassLane({ range, meetings }: Pick<TimelineProps, 'range' | 'meetings'>): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const classes = joinList(
    meetings.map(meeting => `${formatCourseName(meeting.course)} ${formatTimeRange(meeting)}`),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('rooms.yourClasses', { classes })}
      style={styles.lane}
    >
      {meetings.map(meeting => {
        const { ink, tint } = tones[meeting.course.tone];
        return (
          <TimelineBlock
            key={meeting.id}
            range={range}
            interval={meeting}
            style={[styles.meeting, { backgroundColor: tint, borderColor: ink }]}
          >
            <Text
              variant="micro"
              color={meeting.course.tone}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {formatCourseName(meeting.course)}
            </Text>
          </TimelineBlock>
        );
      })}
    </View>
  );
}

function Legend(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const trackStyles = useTrackStyles();
  return (
    <Row aria-hidden wraps gap={14} style={styles.legend}>
      {(['free', 'taken', 'own'] as const).map(kind => (
        <Row key={kind} gap={6}>
          <View style={[styles.swatch, trackStyles[kind]]} />
          <Text variant="caption" color="quiet">
            {t(`rooms.legend.${kind}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** Drag across the track to select a time, or tap it for the shortest booking. */
export function Timeline({
  day,
  range,
  meetings,
  selection,
  isSelectionValid,
  onSelect,
}: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const dragOriginX = useSharedValue(0);
  const times = joinList(listAvailableIntervals(day).map(formatTimeRange));

  function changeSelection({ start, end }: Interval): void {
    if (start === selection?.start && end === selection.end) return;
    system.playHaptic();
    onSelect({ start, end });
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onBegin(({ x }) => dragOriginX.set(x))
    .onUpdate(({ x }) =>
      changeSelection(selectByDrag(range, dragOriginX.get() / width, x / width)),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const { start } = selectByDrag(range, x / width, x / width);
      changeSelection({ start, end: Math.min(start + day.rules.minHours * HOUR_MS, range.end) });
    });

  return (
    <Column gap={4}>
      <HourLabels range={range} />
      <GestureHandlerRootView style={styles.gestureRoot}>
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={times ? t('rooms.freeTimes', { times }) : t('rooms.fullyBooked')}
            collapsable={false}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
          >
            <TimelineTrack day={day} range={range} height={TRACK_HEIGHT}>
              {selection && (
                <TimelineBlock
                  range={range}
                  interval={selection}
                  style={[styles.selection, !isSelectionValid && styles.invalid]}
                />
              )}
            </TimelineTrack>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {meetings.length > 0 && <ClassLane range={range} meetings={meetings} />}
      <Legend />
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  gestureRoot: { height: TRACK_HEIGHT },
  labels: { height: 18 },
  selection: { borderRadius: RADIUS.block, backgroundColor: tones.accent.ink },
  invalid: { backgroundColor: tones.red.ink, opacity: 0.75 },
  lane: { height: 30 },
  meeting: {
    justifyContent: 'center',
    paddingLeft: 3,
    borderTopWidth: 3,
    borderRadius: 4,
    overflow: 'hidden',
  },
  legend: { marginTop: 6, rowGap: 4 },
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1, borderColor: colors.border },
}));
