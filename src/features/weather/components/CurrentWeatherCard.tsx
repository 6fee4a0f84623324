import { toClockTime } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { CurrentWeather } from '../model/forecast';
import { formatCelsius, formatPercent, getConditionIcon } from '../model/presentation';

export function CurrentWeatherCard({ current }: { current: CurrentWeather }): ReactNode {
  const { t } = useTranslation();
  const { celsius, condition, rainPercent, observation } = current;
  const { humidityPercent = null, windMetersPerSecond: speed = null } = observation ?? {};
  const origin = observation
    ? t('weather.observedAt', { time: toClockTime(observation.observedAt) })
    : t('weather.forecast');

  return (
    <GradientCard>
      <Row>
        <Column isFlexible>
          <Text variant="display" color="onGradient" style={{ fontSize: 56, lineHeight: 64 }}>
            {formatCelsius(celsius)}
          </Text>
          <Text color="onGradientSoft">
            {joinDetails(condition && t(`weather.condition.${condition}`), origin)}
          </Text>
        </Column>
        <Icon name={getConditionIcon(current).name} size={64} color="onGradient" />
      </Row>
      <GradientStats
        stats={[
          {
            label: t('weather.rainLabel'),
            value: rainPercent === null ? null : formatPercent(rainPercent),
          },
          {
            label: t('weather.humidity'),
            value: humidityPercent === null ? null : formatPercent(humidityPercent),
          },
          {
            label: t('weather.wind'),
            value: speed === null ? null : t('weather.windSpeed', { speed }),
          },
        ]}
      />
    </GradientCard>
  );
}
