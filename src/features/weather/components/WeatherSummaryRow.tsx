import type { CampusId } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { campusStatusQuery } from '@/features/campus-status';
import { ListRow } from '@/shared/design-system/ListRow';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useNow } from '@/shared/runtime/useNow';
import { useRecord } from '@/shared/storage/useRecord';
import { getCurrentWeather } from '../model/forecast';
import { formatCelsius, getAqiBand, getConditionIcon } from '../model/presentation';

interface WeatherSummaryRowProps {
  campusId: CampusId;
  isLoading: boolean;
}

export function WeatherSummaryRow({ campusId, isLoading }: WeatherSummaryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const current = getCurrentWeather(
    useRecord(campusStatusQuery.record)?.weather,
    campusId,
    useNow(),
  );
  const { celsius, condition, rainPercent, airQuality } = current;
  const icon = getConditionIcon(current);
  const summary = joinDetails(
    celsius !== null && formatCelsius(celsius),
    condition && t(`weather.condition.${condition}`),
  );
  const openWeather = (): void => navigate('weather', { campus: campusId });

  if (!summary && isLoading) {
    return (
      <ListRow
        icon="partly-sunny-outline"
        tone="neutral"
        title={t('weather.title')}
        subtitle={t('common.loading')}
        onPress={openWeather}
      />
    );
  }
  return (
    <ListRow
      icon={icon.name}
      tone={icon.color}
      title={summary || t('weather.unavailable')}
      subtitle={joinDetails(
        rainPercent !== null && t('weather.rainChance', { percent: rainPercent }),
        airQuality &&
          t('weather.airSummary', { band: t(`weather.band.${getAqiBand(airQuality.aqi).id}`) }),
      )}
      onPress={openWeather}
    />
  );
}
