import type { CampusId } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { campusStatusQuery } from '@/features/campus-status';
import { ListRow } from '@/shared/design-system/ListRow';
import { joinDetails } from '@/shared/i18n/format';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useNow } from '@/shared/runtime/useNow';
import { useRecord } from '@/shared/storage/useRecord';
import { getCurrentWeather } from '../model/forecast';
import { formatCelsius, getAqiBand, getConditionIcon } from '../model/presentation';

export function WeatherSummaryRow({ campusId }: { campusId: CampusId }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const current = getCurrentWeather(
    useRecord(campusStatusQuery.record)?.weather,
    campusId,
    useNow(),
  );
  const { celsius, condition, rainPercent, airQuality } = current;
  const icon = getConditionIcon(current);

  return (
    <ListRow
      icon={icon.name}
      tone={icon.color}
      title={
        joinDetails(
          celsius !== null && formatCelsius(celsius),
          condition && t(`weather.condition.${condition}`),
        ) || t('weather.unavailable')
      }
      subtitle={joinDetails(
        rainPercent !== null && t('weather.rainChance', { percent: rainPercent }),
        airQuality &&
          t('weather.airSummary', { band: t(`weather.band.${getAqiBand(airQuality.aqi).id}`) }),
      )}
      onPress={() => navigate('weather', { campus: campusId })}
    />
  );
}
