import { countDaysBetween, toClockTime, toDayInterval, type SchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { MeetingRow } from '@/features/schedule';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { formatDate, formatTimestamp, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import type { Closure } from '@/shared/schedule/closures';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import type { IdleStatus } from '../model/dayStatus';

function describeNextMeeting(schedule: Schedule, next: Meeting | null, today: SchoolDate): string {
  if (!next)
    return t(schedule.courses.length > 0 ? 'today.idle.noMoreClasses' : 'today.idle.noCourses');
  const dayOffset = countDaysBetween(today, next.date);
  if (dayOffset === 1) return t('today.idle.nextTomorrow');
  return t('today.idle.nextOn', {
    date: formatDate(next.date, dayOffset < 7 ? 'weekday' : 'weekdayDate'),
  });
}

function describeStatus(
  status: Exclude<IdleStatus, { kind: 'closure' }>,
  message: string,
): ComponentProps<typeof EmptyState> {
  switch (status.kind) {
    case 'done':
      return { icon: 'checkmark-done-outline', title: t('today.idle.done'), message };
    case 'noClasses':
      return { icon: 'cafe-outline', title: t('today.idle.noClasses'), message };
    case 'holiday':
      return {
        icon: 'sparkles-outline',
        tone: 'orange',
        title: localizeText(status.name),
        message: `${t('today.idle.noClasses')}\n${message}`,
      };
    case 'unknownTerm':
      return {
        icon: 'calendar-outline',
        tone: 'orange',
        title: t('today.idle.unknownTerm'),
        message: t('today.idle.unknownTermMessage'),
      };
    case 'vacation': {
      const { termStart } = status;
      return {
        icon: 'airplane-outline',
        tone: 'teal',
        title: termStart
          ? t('today.idle.daysUntilTerm', { count: termStart.dayCount })
          : t('today.idle.vacation'),
        message: termStart
          ? t('today.idle.termStarts', { date: formatDate(termStart.date) })
          : t('today.idle.nextTermUnknown'),
      };
    }
  }
}

function getClosureTitle({ start, end }: Closure, today: SchoolDate): string {
  const day = toDayInterval(today);
  if (start > day.start) return t('today.closure.from', { time: toClockTime(start) });
  return end < day.end
    ? t('today.closure.until', { time: toClockTime(end) })
    : t('today.closure.allDay');
}

interface IdleCardProps {
  schedule: Schedule;
  status: IdleStatus;
  today: SchoolDate;
  onOpenMeeting: (meeting: Meeting) => void;
}

export function IdleCard({ schedule, status, today, onOpenMeeting }: IdleCardProps): ReactNode {
  useTranslation();
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const { next } = status;
  const nextRow = next && (
    <MeetingRow
      schedule={schedule}
      meeting={next}
      timeCaption={formatDate(
        next.date,
        countDaysBetween(today, next.date) < 7 ? 'shortWeekday' : 'monthDay',
      )}
      trailing={<Icon name="chevron-forward" size={16} color="quiet" />}
      onPress={() => onOpenMeeting(next)}
    />
  );
  if (status.kind !== 'closure') {
    return (
      <EmptyState {...describeStatus(status, describeNextMeeting(schedule, next, today))}>
        {nextRow}
      </EmptyState>
    );
  }

  const { description, announcedAt } = status.closure;
  return (
    <RowGroup>
      <Column gap={8} style={styles.closure}>
        <Row>
          <Icon name="thunderstorm" color="red" />
          <Text variant="strong" color="red">
            {t('today.closure.label')}
          </Text>
        </Row>
        <Text role="heading" variant="title">
          {getClosureTitle(status.closure, today)}
        </Text>
        <Text>{localizeText(description)}</Text>
        <Text color="soft">
          {announcedAt === null
            ? t('today.closure.fromCalendar')
            : t('today.closure.announced', { time: formatTimestamp(announcedAt, today) })}
        </Text>
        <Text variant="strong">{describeNextMeeting(schedule, next, today)}</Text>
        <Row>
          <Button
            variant="link"
            icon="open-outline"
            label={t('today.closure.official')}
            onPress={() => openUrl(schedule.campusData.links.closures)}
          />
        </Row>
      </Column>
      {nextRow}
    </RowGroup>
  );
}

const useStyles = createStyles(({ tones }) => ({
  closure: { padding: 20, paddingBottom: 8, backgroundColor: tones.red.tint },
}));
