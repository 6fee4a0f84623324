import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

function Placeholder({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: RADIUS.field, backgroundColor: colors.well }} />
  );
}

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="progressbar" aria-label={t('common.loading')} style={{ gap: 24 }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={12}>
          <Placeholder width={36} height={36} />
          <Column isFlexible gap={8}>
            <Placeholder width="60%" height={12} />
            <Placeholder width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
