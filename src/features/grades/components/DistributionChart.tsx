import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { ScoreBand } from '../model/averages';
import { PASS_SCORE } from '../model/marks';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;

export function DistributionChart({ bands }: { bands: ScoreBand[] }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const maxCount = Math.max(1, ...bands.map(band => band.count));

  return (
    <Row align="flex-end" gap={4}>
      {bands.map(({ min, max, count }) => {
        const range = `${min}–${max}`;
        const ink = tones[min < PASS_SCORE ? 'red' : 'accent'].ink;
        const height = Math.max((count / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
        return (
          <Column
            key={min}
            accessible
            role="img"
            aria-label={joinDetails(range, t('schedule.courseCount', { count }))}
            isFlexible
            align="center"
            gap={6}
          >
            <Text variant="label">{count}</Text>
            <View
              style={[
                styles.bar,
                { height, backgroundColor: count > 0 ? ink : tones.neutral.tint },
              ]}
            />
            <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.1}>
              {range}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(() => ({ bar: { width: '64%', borderRadius: RADIUS.block } }));
