import type { SchoolDate } from '@nextbell/contract';
import type { Forecast } from '@nextbell/contract/weather';
import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { formatRelativeDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { listDayForecasts } from '../model/forecast';
import { formatCelsius, getConditionIcon } from '../model/presentation';

export function DayForecasts({
  forecast,
  today,
}: {
  forecast: Forecast;
  today: SchoolDate;
}): ReactNode {
  const { t } = useTranslation();
  const days = listDayForecasts(forecast, today);
  if (days.length === 0) return null;

  return (
    <Section title={t('weather.threeDays')}>
      <RowGroup>
        {days.map(day => (
          <ListRow
            key={day.date}
            icon={getConditionIcon(day).name}
            tone={getConditionIcon(day).color}
            title={formatRelativeDate(day.date, today)}
            subtitle={joinDetails(
              day.condition && t(`weather.condition.${day.condition}`),
              day.rainPercent !== null && t('weather.rainChance', { percent: day.rainPercent }),
            )}
            trailing={
              <Text variant="section" isTabular>
                <Text color="quiet">{`${formatCelsius(day.lowCelsius)} – `}</Text>
                {formatCelsius(day.highCelsius)}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
