import { HOUR_MS, toClockTime, type Instant } from '@nextbell/contract';
import type { Forecast } from '@nextbell/contract/weather';
import { memo, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { useTheme } from '@/shared/design-system/theme';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getForecastPoint } from '../model/forecast';
import { formatCelsius, formatPercent, getConditionIcon } from '../model/presentation';
import { isRainLikely } from '../model/trips';

const HOUR_COUNT = 24;
const COLUMN_WIDTH = 54;
const CHART_HEIGHT = 64;
const CHART_PADDING = 10;

export const HourlyChart = memo(function HourlyChart({
  forecast,
  startHour,
}: {
  forecast: Forecast;
  startHour: Instant;
}): ReactNode {
  const { t } = useTranslation();
  const { tones, colors } = useTheme();
  const columnWidth = COLUMN_WIDTH * useWindowDimensions().fontScale;

  const points = Array.from({ length: HOUR_COUNT }, (_, index) =>
    getForecastPoint(forecast, startHour + index * HOUR_MS),
  ).filter(point => point.celsius !== null);
  const temperatures = points.flatMap(point => point.celsius ?? []);
  if (temperatures.length < 2) return null;

  const high = Math.max(...temperatures);
  const range = Math.max(high - Math.min(...temperatures), 1);
  const width = points.length * columnWidth;
  const vertices = temperatures.map((celsius, index) => ({
    x: (index + 0.5) * columnWidth,
    y: CHART_PADDING + ((high - celsius) / range) * (CHART_HEIGHT - 2 * CHART_PADDING),
  }));
  const line = vertices.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <Section title={t('weather.hourly')}>
      <RowGroup>
        <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
          <Column gap={6} style={{ paddingVertical: 14 }}>
            <Row gap={0}>
              {points.map(point => (
                <Column
                  key={point.at}
                  accessible
                  align="center"
                  gap={6}
                  style={{ width: columnWidth }}
                >
                  <Text variant="caption" color="quiet" isTabular>
                    {toClockTime(point.at)}
                  </Text>
                  <Icon {...getConditionIcon(point)} size={22} />
                  <Text variant="strong">{formatCelsius(point.celsius)}</Text>
                </Column>
              ))}
            </Row>
            <Svg aria-hidden width={width} height={CHART_HEIGHT}>
              <Polygon
                points={`${columnWidth / 2},${CHART_HEIGHT} ${line} ${width - columnWidth / 2},${CHART_HEIGHT}`}
                fill={tones.accent.tint}
              />
              <Polyline
                points={line}
                fill="none"
                stroke={tones.accent.ink}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {vertices.map(({ x, y }) => (
                <Circle
                  key={x}
                  cx={x}
                  cy={y}
                  r={3}
                  fill={colors.card}
                  stroke={tones.accent.ink}
                  strokeWidth={2}
                />
              ))}
            </Svg>
            <Row gap={0}>
              {points.map(point => (
                <Text
                  key={point.at}
                  variant="label"
                  align="center"
                  color={isRainLikely(point) ? 'blue' : 'quiet'}
                  style={{ width: columnWidth }}
                >
                  {formatPercent(point.rainPercent)}
                </Text>
              ))}
            </Row>
          </Column>
        </ScrollView>
      </RowGroup>
    </Section>
  );
});
