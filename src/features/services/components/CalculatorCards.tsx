import type { ReactNode } from 'react';
import { Card } from '@/shared/design-system/Card';
import { IconTile } from '@/shared/design-system/IconTile';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { Touchable } from '@/shared/design-system/Touchable';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations } from '@/shared/navigation/destinations';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRecord } from '@/shared/storage/useRecord';
import { fitnessInputsRecord, tuitionInputsRecord } from '../data/records';
import { findLowestBand, listBands } from '../model/fitness';
import { formatAmount } from '../model/formatAmount';
import { calculateTuition } from '../model/tuition';

interface CalculatorCardProps {
  id: 'tuition' | 'fitness';
  lastResult: string | null;
}

function CalculatorCard({ id, lastResult }: CalculatorCardProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const minWidth = useIsLargeText() ? '100%' : '40%';
  const { icon, tone, titleKey } = destinations[id];
  return (
    <Touchable style={{ flex: 1, minWidth }} onPress={() => navigate(id)}>
      <Card style={{ flexGrow: 1 }}>
        <IconTile icon={icon} tone={tone} size="large" />
        <Column gap={2}>
          <Text variant="strong">{t(titleKey)}</Text>
          <Text variant={lastResult ? 'headline' : 'caption'} color={lastResult ? tone : 'quiet'}>
            {lastResult ?? t(`services.${id}.summary`)}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

export function CalculatorCards(): ReactNode {
  const { t } = useTranslation();
  const total = calculateTuition(useRecord(tuitionInputsRecord))?.total;
  const band = findLowestBand(listBands(useRecord(fitnessInputsRecord)));
  return (
    <Row wraps gap={12} align="stretch">
      <CalculatorCard id="tuition" lastResult={total ? formatAmount(total) : null} />
      <CalculatorCard id="fitness" lastResult={band && t(`services.fitness.band.${band}`)} />
    </Row>
  );
}
