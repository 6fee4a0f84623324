import type { RollEntry } from '@nextbell/contract/attendance';
import type { ReactNode } from 'react';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { countEntries } from '../model/absences';

export const COUNTED_KINDS = ['absent', 'late', 'leave'] as const;
export const KIND_TONES = {
  absent: 'red',
  late: 'yellow',
  leave: 'blue',
  other: 'neutral',
} as const;

export function RollCounts({ entries }: { entries: RollEntry[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      {COUNTED_KINDS.map(kind => {
        const count = countEntries(entries, kind);
        return (
          <Column key={kind} accessible isFlexible align="center">
            <Text variant="display" color={count > 0 ? KIND_TONES[kind] : 'quiet'}>
              {count}
            </Text>
            <Text variant="caption" color="quiet" align="center">
              {t(`attendance.periodsOfKind.${kind}`)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}
