import type { RollEntry } from '@nextbell/contract/attendance';
import type { ReactNode } from 'react';
import { useKindName } from '@/features/leave';
import { Badge } from '@/shared/design-system/Badge';
import { Button } from '@/shared/design-system/Button';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { createStyles } from '@/shared/design-system/theme';
import { formatDate, joinDetails, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import { groupRoll, type RollGroup } from '../model/absences';
import { formatPeriods } from '../model/format';
import { KIND_TONES, RollCounts } from './RollCounts';

const KIND_ICONS = {
  absent: 'close-outline',
  late: 'time-outline',
  leave: 'document-text-outline',
  other: 'ellipsis-horizontal',
} as const;

interface RollListProps {
  schedule: Schedule;
  entries: RollEntry[];
  /** Whether a standing leave request covers the entry. */
  hasLeaveRequest: (entry: RollEntry) => boolean;
}

function RollRow({ group, isRequested }: { group: RollGroup; isRequested: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const { date, kind, kindLabel, courses, entries } = group;
  const periods = entries.flatMap(entry => entry.period ?? []);
  const otherLabels = useTranslatedTexts(
    entries.filter(entry => entry.period === null).map(entry => entry.periodLabel),
  );
  const leaveKindName = useKindName(kindLabel);
  const kindName =
    kind === 'absent' || kind === 'late' ? t(`attendance.kind.${kind}`) : leaveKindName;

  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      tone={KIND_TONES[kind]}
      title={joinList(courses.map(formatCourseName)) || t('attendance.noClass')}
      subtitle={`${joinDetails(kindName, formatDate(date))}\n${joinDetails(formatPeriods(periods), ...otherLabels)}`}
      accessory={
        kind === 'absent' &&
        courses.length > 0 && (
          <Column style={styles.action}>
            {isRequested ? (
              <Badge tone="blue" label={t('attendance.leaveRequested')} />
            ) : (
              <Button
                variant="link"
                label={t('leave.form.title')}
                onPress={() => navigate('leaveForm', { date, periods: periods.join() })}
              />
            )}
          </Column>
        )
      }
    />
  );
}

export function RollList({ schedule, entries, hasLeaveRequest }: RollListProps): ReactNode {
  const { t } = useTranslation();
  const groups = groupRoll(schedule, entries);
  const months = [...new Set(groups.map(group => group.date.slice(0, 7)))];
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('attendance.clean.title')}
        message={t('attendance.clean.message')}
      />
    );
  }

  return (
    <>
      <Card>
        <RollCounts entries={entries} />
      </Card>
      {months.map(month => (
        <Section key={month} title={formatDate(`${month}-01`, 'monthYear')}>
          <RowGroup>
            {groups
              .filter(group => group.date.startsWith(month))
              .map(group => (
                <RollRow
                  key={group.id}
                  group={group}
                  isRequested={group.entries.every(hasLeaveRequest)}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

const useStyles = createStyles(() => ({
  action: { maxWidth: 132, paddingLeft: 8, paddingRight: 12 },
}));
