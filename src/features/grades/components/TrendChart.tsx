import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import type { Tone } from '@/shared/design-system/tokens';
import { joinList } from '@/shared/i18n/format';

const PLOT_HEIGHT = 92;
const PLOT_TOP = 28;
const PLOT_BOTTOM = 72;
const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 48;
const MIN_LABEL_SPACING = 42;
/** Larger labels would overlap. The chart's accessible name holds the same values. */
const MAX_LABEL_SCALE = 1.2;

export interface TrendPoint {
  label: string;
  /** A higher value is drawn higher. */
  value: number;
  valueLabel: string;
}

interface TrendChartProps {
  title: string;
  points: TrendPoint[];
  selectedLabel?: string;
  tone?: Tone;
}

export function TrendChart({
  title,
  points,
  selectedLabel,
  tone = 'accent',
}: TrendChartProps): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  if (points.length < 2) return null;

  const { ink, tint } = tones[tone];
  const minValue = Math.min(...points.map(point => point.value));
  const valueRange = Math.max(...points.map(point => point.value)) - minValue || 1;
  const left = LABEL_WIDTH / 2;
  const spacing = Math.max(width - LABEL_WIDTH, 0) / (points.length - 1);
  const positions = points.map((point, index) => ({
    ...point,
    x: left + index * spacing,
    y: PLOT_BOTTOM - ((point.value - minValue) / valueRange) * (PLOT_BOTTOM - PLOT_TOP),
  }));
  const line = positions.map(({ x, y }) => `${x},${y}`).join(' ');
  // With many terms every second or third point is labeled, counting back from the latest.
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / spacing);
  const labeledPositions = positions.filter(
    (_, index) => (points.length - 1 - index) % labelInterval === 0,
  );
  const description = joinList(points.map(point => `${point.label}: ${point.valueLabel}`));

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${description}`}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={PLOT_HEIGHT}>
            <Polygon
              points={`${left},${PLOT_HEIGHT} ${line} ${width - left},${PLOT_HEIGHT}`}
              fill={tint}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={ink}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {positions.map(({ label, x, y }) => (
              <Circle
                key={label}
                cx={x}
                cy={y}
                r={4.5}
                stroke={ink}
                strokeWidth={2.5}
                fill={label === selectedLabel ? ink : colors.card}
              />
            ))}
          </Svg>
          {labeledPositions.map(({ label, valueLabel, x, y }) => (
            <Fragment key={label}>
              <Text
                variant="label"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={[styles.label, { left: x - left, top: y - LABEL_HEIGHT }]}
              >
                {valueLabel}
              </Text>
              <Text
                variant="caption"
                color="quiet"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={[styles.label, { left: x - left, bottom: 0 }]}
              >
                {label}
              </Text>
            </Fragment>
          ))}
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  chart: { height: PLOT_HEIGHT + LABEL_HEIGHT },
  label: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center' },
}));
