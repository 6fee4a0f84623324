import { addDays, getWeekday, listDates, toSchoolDate, type SchoolDate } from '@nextbell/contract';
import { chunk, countBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/design-system/Card';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { formatDate, formatDateRange, formatWeekday, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';
import { getWeekRange } from '@/shared/schedule/calendar';
import { firstWeekdayRecord } from '@/shared/schedule/firstWeekday';
import { useRecord } from '@/shared/storage/useRecord';
import { useOpenTasks } from '../data/tasks';

const WEEK_COUNT = 5;
const DAYS_PER_WEEK = 7;
const MAX_DOT_COUNT = 3;

export interface DueDay {
  date: SchoolDate;
  /** The accessible name. */
  label: string;
  content: ReactNode;
}

/** The coming weeks, with a dot for each open task. `renderDay` wraps today and each later day. */
export function DueCalendar({ renderDay }: { renderDay: (day: DueDay) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const countsByDate: Partial<Record<SchoolDate, number>> = countBy(useOpenTasks(), task =>
    toSchoolDate(task.due),
  );
  const firstWeek = getWeekRange(today, useRecord(firstWeekdayRecord));
  const range = {
    ...firstWeek,
    endDate: addDays(firstWeek.startDate, WEEK_COUNT * DAYS_PER_WEEK - 1),
  };

  function renderCell(date: SchoolDate): ReactNode {
    const count = countsByDate[date] ?? 0;
    const isPast = date < today;
    const upcomingColor = date === today ? 'accent' : 'main';
    const content = (
      <View style={[styles.day, !isPast && styles.upcomingDay, date === today && styles.today]}>
        <Text variant={isPast ? 'body' : 'strong'} color={isPast ? 'quiet' : upcomingColor}>
          {Number(date.slice(-2))}
        </Text>
        <Row gap={3} style={styles.dots}>
          {Array.from({ length: Math.min(count, MAX_DOT_COUNT) }, (_, index) => (
            <View key={index} style={[styles.dot, isPast && styles.overdueDot]} />
          ))}
        </Row>
      </View>
    );
    const label = joinDetails(formatDate(date), count > 0 && t('tasks.openCount', { count }));
    return (
      <View key={date} style={styles.cell}>
        {isPast ? content : renderDay({ date, label, content })}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Text variant="strong" style={styles.title}>
        {formatDateRange(range)}
      </Text>
      <Row gap={4}>
        {listDates(firstWeek).map(date => (
          <Text
            key={date}
            variant="micro"
            color="quiet"
            align="center"
            numberOfLines={1}
            style={styles.cell}
          >
            {formatWeekday(getWeekday(date))}
          </Text>
        ))}
      </Row>
      {chunk(listDates(range), DAYS_PER_WEEK).map(week => (
        <Row key={week[0]} gap={4}>
          {week.map(renderCell)}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  card: { gap: 4, padding: 10 },
  title: { padding: 6 },
  cell: { flex: 1 },
  day: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.field,
  },
  upcomingDay: { backgroundColor: colors.well },
  today: { backgroundColor: tones.accent.tint },
  dots: { height: 6 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: tones.accent.ink },
  overdueDot: { backgroundColor: tones.red.ink },
}));
