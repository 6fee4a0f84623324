import type { TermRoll } from '@nextbell/contract/attendance';
import { getLeaveType, LEAVE_TYPES, type LeaveRequest } from '@nextbell/contract/leave';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** Counts the periods in the school's roll, which also holds leave that was granted on paper. */
export function LeaveStatistics({
  termId,
  roll,
  requests,
}: {
  termId: string;
  roll: TermRoll | null;
  requests: LeaveRequest[];
}): ReactNode {
  const { t } = useTranslation();
  const types = (roll?.entries ?? [])
    .filter(({ kind }) => kind === 'leave')
    .map(({ kindLabel }) => getLeaveType(kindLabel));
  const pendingCount = requests.filter(({ status }) => status === 'submitted').length;
  const label = t('leave.granted', { term: termId });

  return (
    <GradientCard role="region" aria-label={label}>
      <Row wraps justify="space-between" align="flex-start">
        <Column>
          <Text variant="label" color="onGradientSoft">
            {label}
          </Text>
          <Text variant="display" color="onGradient">
            {roll ? t('leave.periodCount', { count: types.length }) : '–'}
          </Text>
        </Column>
        {pendingCount > 0 && (
          <Badge tone="onGradient" label={`${pendingCount} ${t('leave.pendingUnit')}`} />
        )}
      </Row>
      <GradientStats
        stats={LEAVE_TYPES.map(type => ({
          label: t(`leave.type.${type}`),
          value: roll ? String(types.filter(other => other === type).length) : '–',
        }))}
      />
    </GradientCard>
  );
}
