import type { ApprovalStep, LeaveRequest } from '@nextbell/contract/leave';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/shared/design-system/Footnote';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';

const ICON_BY_STATE = {
  approved: { name: 'checkmark-circle', color: 'accent' },
  waiting: { name: 'time-outline', color: 'orange' },
  rejected: { name: 'close-circle', color: 'red' },
  unknown: { name: 'remove-circle-outline', color: 'quiet' },
} as const;

interface TimelineItem {
  state: ApprovalStep['state'];
  title: string;
  detail: string;
}

export function ApprovalTimeline({
  request: { appliedDate, status, steps },
}: {
  request: LeaveRequest;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibleSteps = steps.filter(({ state }) => status === 'submitted' || state !== 'waiting');
  const stateLabels = useTranslatedTexts(visibleSteps.map(step => step.stateLabel));
  const notes = useTranslatedTexts(visibleSteps.map(step => step.note));
  const items: TimelineItem[] = [
    {
      state: 'approved',
      title: t('leave.step.applied'),
      detail: appliedDate ? formatDate(appliedDate) : '',
    },
    ...visibleSteps.map(({ approver, state }, index) => ({
      state,
      title: t(`leave.step.${approver}`),
      detail: joinDetails(
        state === 'unknown' ? stateLabels[index] : t(`leave.step.${state}`),
        notes[index],
      ),
    })),
  ];
  if (status === 'withdrawn')
    items.push({ state: 'unknown', title: t('leave.status.withdrawn'), detail: '' });

  return (
    <Column role="list">
      {items.map(({ state, title, detail }, index) => {
        const isLast = index === items.length - 1;
        return (
          <Row key={title} role="listitem" gap={12} align="stretch">
            <Column align="center">
              <Icon {...ICON_BY_STATE[state]} size={22} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column isFlexible gap={2} style={!isLast && styles.spaced}>
              <Text variant="strong">{title}</Text>
              {detail ? <Footnote>{detail}</Footnote> : null}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: 16 },
}));
