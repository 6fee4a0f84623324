import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/shared/design-system/Card';
import { Column, Row } from '@/shared/design-system/Layout';
import { ProgressRing } from '@/shared/design-system/ProgressRing';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Audit } from '../model/audit';
import { formatCategory } from '../model/labels';

const RING_SIZE = 68;
/** Measured in unscaled text. */
const MIN_SINGLE_ROW_WIDTH = 355;
const TONE_BY_CATEGORY = {
  required: 'blue',
  elective: 'purple',
  genEd: 'orange',
  free: 'teal',
} as const;

export function CategoryRings({ audit: { categories, rules } }: { audit: Audit }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_SINGLE_ROW_WIDTH ? 2 : categories.length;
  if (categories.length < 2) return null;

  return (
    <Card>
      <Row wraps gap={0} align="flex-start" style={styles.grid}>
        {categories.map(({ category, target, earned, inProgress }) => {
          const name = formatCategory(category, rules);
          const pendingText = inProgress > 0 && t('graduation.inProgress', { credits: inProgress });
          return (
            <Column
              key={category}
              accessible
              role="img"
              aria-label={joinDetails(
                name,
                t('graduation.creditsOf', { earned, target }),
                pendingText,
              )}
              align="center"
              gap={6}
              style={{ width: `${100 / columnCount}%` }}
            >
              <ProgressRing
                size={RING_SIZE}
                tone={TONE_BY_CATEGORY[category]}
                fraction={earned / target}
                pendingFraction={inProgress / target}
              >
                <Text variant="label" maxFontSizeMultiplier={1.2}>{`${earned}/${target}`}</Text>
              </ProgressRing>
              <Text variant="caption" color="quiet" align="center">
                {name}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({ grid: { rowGap: 16 } }));
