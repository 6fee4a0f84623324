import { HOUR_MS, toSchoolDate, type CampusId } from '@nextbell/contract';
import type { Weather } from '@nextbell/contract/weather';
import type { ReactNode } from 'react';
import { campusStatusQuery } from '@/features/campus-status';
import { useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useNow } from '@/shared/runtime/useNow';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { AirQualitySection } from '../components/AirQualitySection';
import { CurrentWeatherCard } from '../components/CurrentWeatherCard';
import { DayForecasts } from '../components/DayForecasts';
import { HourlyChart } from '../components/HourlyChart';
import { getCurrentWeather } from '../model/forecast';

function CampusWeather({ weather, campusId }: { weather: Weather; campusId: CampusId }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const current = getCurrentWeather(weather, campusId, now);
  const forecast = weather.forecasts?.[campusId];

  return (
    <>
      {current.celsius === null ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('weather.unavailable')}
          message={t('weather.unavailableHint')}
        />
      ) : (
        <CurrentWeatherCard current={current} />
      )}
      <Deferred>
        {forecast && <HourlyChart forecast={forecast} startHour={now - (now % HOUR_MS)} />}
        {forecast && <DayForecasts forecast={forecast} today={toSchoolDate(now)} />}
        <AirQualitySection reading={current.airQuality} />
        <Text variant="caption" color="quiet">
          {t('weather.credit')}
        </Text>
      </Deferred>
    </>
  );
}

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation();
  const campusChoice = useCampusChoice(useSchedule());
  const result = useCachedQuery(campusStatusQuery);
  return (
    <Screen title={t('weather.title')} isRefreshable>
      <Segments {...campusChoice} />
      <QueryState result={result}>
        {({ weather }) => <CampusWeather weather={weather} campusId={campusChoice.value} />}
      </QueryState>
    </Screen>
  );
}
