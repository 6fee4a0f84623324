import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MeetingRow } from '@/features/schedule';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon, type IconName } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { formatDuration, joinList } from '@/shared/i18n/format';
import { useLastBoundary, useToday } from '@/shared/runtime/useNow';
import { formatCourseName } from '@/shared/schedule/format';
import { listMeetingsOn } from '@/shared/schedule/meetings';
import { buildDayList, type DayListItem } from '../model/dayList';
import { FlexibleWeekBanner } from './FlexibleWeekBanner';
import type { TodayCardProps } from './StatusCard';

function PhaseMarker({ item: { phase, hasClash } }: { item: DayListItem }): ReactNode {
  const { t } = useTranslation();
  if (phase === 'past') {
    return (
      <Column role="img" aria-label={t('today.list.past')}>
        <Icon name="checkmark" color="quiet" />
      </Column>
    );
  }
  return (
    <Column gap={4} align="flex-end">
      {phase !== 'later' && (
        <Badge
          tone={phase === 'cancelled' ? 'neutral' : 'accent'}
          label={t(`today.list.${phase}`)}
        />
      )}
      {hasClash && <Badge tone="red" label={t('today.list.clash')} />}
    </Column>
  );
}

function NoteRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={28} style={styles.note}>
      <Column align="center" style={styles.noteIcon}>
        <Icon name={icon} size={16} color="quiet" />
      </Column>
      <Text variant="caption" color="quiet" style={styles.noteText}>
        {text}
      </Text>
    </Row>
  );
}

export function ClassListCard({ schedule, onOpenMeeting }: TodayCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useLastBoundary(listMeetingsOn(schedule, useToday()));
  const items = buildDayList(schedule, now);
  const untimedCourseNames = schedule.courses
    .filter(course => course.slots.length === 0)
    .map(formatCourseName);
  if (items.length === 0) return <FlexibleWeekBanner schedule={schedule} />;

  return (
    <Section title={t('today.cards.classes')}>
      <FlexibleWeekBanner schedule={schedule} />
      <RowGroup>
        {items.flatMap(item => {
          const { meeting, gapBefore } = item;
          return [
            gapBefore && (
              <NoteRow
                key={`gap-${meeting.id}`}
                icon="cafe-outline"
                text={t('today.list.free', {
                  duration: formatDuration(gapBefore.end - gapBefore.start),
                })}
              />
            ),
            <MeetingRow
              key={meeting.id}
              schedule={schedule}
              meeting={meeting}
              isPast={item.phase === 'past'}
              trailing={<PhaseMarker item={item} />}
              onPress={() => onOpenMeeting(meeting)}
            />,
          ];
        })}
        {untimedCourseNames.length > 0 && (
          <NoteRow
            icon="hourglass-outline"
            text={t('today.list.untimed', { courses: joinList(untimedCourseNames) })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  note: { paddingHorizontal: 16, paddingVertical: 10, backgroundColor: colors.page },
  noteIcon: { width: 42 },
  noteText: { flex: 1 },
}));
