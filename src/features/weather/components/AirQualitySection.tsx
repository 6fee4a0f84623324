import { toClockTime } from '@nextbell/contract';
import type { AirQuality } from '@nextbell/contract/weather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/shared/design-system/Badge';
import { Card } from '@/shared/design-system/Card';
import { Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { useTheme } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AQI_BANDS, getAqiBand } from '../model/presentation';

function AirQualityReading({
  reading: { aqi, pm25, siteName, observedAt },
}: {
  reading: AirQuality;
}): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const band = getAqiBand(aqi);
  return (
    <>
      <Row wraps justify="space-between">
        <Text variant="title">{t('weather.aqi', { aqi })}</Text>
        <Badge tone={band.tone} label={t(`weather.band.${band.id}`)} />
      </Row>
      <Row aria-hidden gap={3}>
        {AQI_BANDS.map(({ id, tone }) => (
          <View
            key={id}
            style={{
              flex: 1,
              height: 8,
              borderRadius: RADIUS.pill,
              backgroundColor: tones[tone].ink,
              opacity: id === band.id ? 1 : 0.2,
            }}
          />
        ))}
      </Row>
      <Text variant="caption" color="quiet">
        {joinDetails(
          pm25 !== null && t('weather.pm25', { pm25 }),
          t('weather.site', { name: siteName }),
          t('weather.observedAt', { time: toClockTime(observedAt) }),
        )}
      </Text>
    </>
  );
}

export function AirQualitySection({ reading }: { reading: AirQuality | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('weather.airQuality')}>
      <Card>
        {reading ? (
          <AirQualityReading reading={reading} />
        ) : (
          <Text color="quiet">{t('weather.noAirReading')}</Text>
        )}
      </Card>
    </Section>
  );
}
