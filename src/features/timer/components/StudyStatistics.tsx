import { addDays, areOverlapping, MINUTE_MS, toDayInterval } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { Card } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { formatDateRange, formatMinutes } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';
import { getWeekRange } from '@/shared/schedule/calendar';
import { useRecords } from '@/shared/storage/useRecord';
import { studyHistoryRecords } from '../data/records';
import { useTimerClock } from '../data/useTimerClock';
import { listStudySessions } from '../model/history';
import { listCourseTotals, sumMinutes } from '../model/statistics';
import { CourseTotals } from './CourseTotals';
import { GoalCards } from './GoalCards';
import { SessionList } from './SessionList';
import { WeekChart } from './WeekChart';

export function StudyStatistics(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const history = useRecords(studyHistoryRecords);
  const sessions = listStudySessions(history, useTimerClock(history.timer, MINUTE_MS));
  const [weekOffset, setWeekOffset] = useState(0);

  const week = getWeekRange(addDays(today, weekOffset * 7));
  const bounds = toDayInterval(week.startDate, week.endDate);
  const previousBounds = toDayInterval(addDays(week.startDate, -7), addDays(week.endDate, -7));
  const previousMinutes = sumMinutes(sessions, previousBounds);
  const weekSessions = sessions.filter(({ intervals }) =>
    intervals.some(interval => areOverlapping(interval, bounds)),
  );

  return (
    <>
      <GoalCards sessions={sessions} today={today} />
      <Section title={t('timer.byWeek')} detail={formatDateRange(week)}>
        <Card>
          <Row gap={0}>
            <Column isFlexible gap={2}>
              <Text variant="headline">{formatMinutes(sumMinutes(weekSessions, bounds))}</Text>
              <Text variant="caption" color="quiet">
                {sessions.length === 0
                  ? t('timer.noSessions')
                  : t('timer.weekBefore', { duration: formatMinutes(previousMinutes) })}
              </Text>
            </Column>
            {sessions.some(({ start }) => start < bounds.start) && (
              <IconButton
                icon="chevron-back"
                label={t('timer.previousWeek')}
                onPress={() => setWeekOffset(weekOffset - 1)}
              />
            )}
            {weekOffset < 0 && (
              <IconButton
                icon="chevron-forward"
                label={t('timer.nextWeek')}
                onPress={() => setWeekOffset(weekOffset + 1)}
              />
            )}
          </Row>
          <WeekChart sessions={weekSessions} week={week} today={today} />
        </Card>
      </Section>
      <CourseTotals totals={listCourseTotals(weekSessions, bounds)} />
      <SessionList
        sessions={weekSessions.filter(({ id }) => id !== history.timer?.id)}
        today={today}
      />
    </>
  );
}
