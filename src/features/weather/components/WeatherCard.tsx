import { MINUTE_MS, toClockTime, toSchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { campusStatusQuery } from '@/features/campus-status';
import { commuteRecord } from '@/features/commute';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow, type ListRowProps } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { Text } from '@/shared/design-system/Text';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useClockSelector } from '@/shared/runtime/useNow';
import { getCurrentCampusId } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { useRecord } from '@/shared/storage/useRecord';
import { getCurrentWeather, listBlockPoints, type WeatherPoint } from '../model/forecast';
import { formatCelsius, formatPercent, getAqiBand, getConditionIcon } from '../model/presentation';
import { isRainLikely, listTrips, type Trip } from '../model/trips';

/** The card shows no clock, and bells and forecast blocks change on multiples of this. */
const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;

/** Uses the remaining trips, or on a day without any the next hours. */
function describeUmbrellaAdvice(trips: Trip[], points: WeatherPoint[]): ListRowProps {
  const periods: (Trip | WeatherPoint)[] = trips.length > 0 ? trips : points.slice(0, 3);
  const rainyPeriod = periods.find(isRainLikely);
  if (rainyPeriod) {
    const subtitle = t(`weather.rain.${'kind' in rainyPeriod ? rainyPeriod.kind : 'soon'}`);
    return { icon: 'umbrella-outline', tone: 'blue', title: t('weather.takeUmbrella'), subtitle };
  }
  if (periods.some(period => period.rainPercent === null)) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'neutral',
      title: t('weather.unavailable'),
      subtitle: t('weather.unavailableHint'),
    };
  }
  return {
    icon: 'happy-outline',
    tone: 'green',
    title: t('weather.noUmbrella'),
    subtitle: t(trips.length > 0 ? 'weather.dryTrips' : 'weather.drySoon'),
  };
}

export function WeatherCard({ schedule }: { schedule: Schedule }): ReactNode {
  useTranslation();
  const navigate = useNavigate();
  const now = useClockSelector(minute => minute - (minute % UPDATE_INTERVAL_MS));
  const commute = useRecord(commuteRecord);
  const { data, errorCode } = useCachedQuery(campusStatusQuery);

  const campusId = getCurrentCampusId(schedule, now);
  const forecasts = data?.weather.forecasts ?? null;
  const current = getCurrentWeather(data?.weather, campusId, now);
  const points = [current, ...listBlockPoints(forecasts?.[campusId], now, 4)];
  const trips = listTrips(schedule, commute, forecasts, toSchoolDate(now)).filter(
    trip => trip.end > now,
  );
  const aqi = current.airQuality?.aqi;

  return (
    <Section
      title={joinDetails(
        t('weather.title'),
        localizeText(schedule.campusData.campuses[campusId].name),
      )}
      action={{
        label: t('weather.threeDays'),
        onPress: () => navigate('weather', { campus: campusId }),
      }}
    >
      {data === null && errorCode === null ? (
        <SkeletonRows rowCount={2} />
      ) : (
        <RowGroup>
          {points.length > 1 && (
            <Row wraps justify="space-around" style={{ paddingVertical: 12 }}>
              {points.map((point, index) => (
                <Column key={point.at} accessible align="center" gap={4}>
                  <Text variant="caption" color="quiet" isTabular>
                    {index === 0 ? t('weather.now') : toClockTime(point.at)}
                  </Text>
                  <Icon {...getConditionIcon(point)} size={24} />
                  <Text variant="strong">{formatCelsius(point.celsius)}</Text>
                  <Text variant="caption" color={isRainLikely(point) ? 'blue' : 'quiet'}>
                    {formatPercent(point.rainPercent)}
                  </Text>
                </Column>
              ))}
            </Row>
          )}
          <ListRow
            {...describeUmbrellaAdvice(trips, points)}
            trailing={
              aqi !== undefined && (
                <Badge tone={getAqiBand(aqi).tone} label={t('weather.aqi', { aqi })} />
              )
            }
          />
        </RowGroup>
      )}
    </Section>
  );
}
