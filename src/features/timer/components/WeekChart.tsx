import { listDates, toDayInterval, type DateRange, type SchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSchedule } from '@/features/schedule';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { formatDate, formatMinutes, joinDetails } from '@/shared/i18n/format';
import { useRecord } from '@/shared/storage/useRecord';
import { timerSettingsRecord } from '../data/records';
import type { StudySession } from '../model/history';
import { getCourseTone } from '../model/presentation';
import { listCourseTotals, sumMinutes } from '../model/statistics';

const TRACK_HEIGHT = 112;

interface WeekChartProps {
  sessions: StudySession[];
  week: DateRange;
  today: SchoolDate;
}

/** One bar per day, stacked by course. A full track is the daily goal or the longest day. */
export function WeekChart({ sessions, week, today }: WeekChartProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const schedule = useSchedule();
  const { goalMinutes } = useRecord(timerSettingsRecord);
  const days = listDates(week).map(date => ({
    date,
    minutes: sumMinutes(sessions, toDayInterval(date)),
    totals: listCourseTotals(sessions, toDayInterval(date)),
  }));
  const pointsPerMinute = TRACK_HEIGHT / Math.max(goalMinutes, ...days.map(day => day.minutes));

  return (
    <Row gap={0}>
      {days.map(({ date, minutes, totals }) => (
        <Column
          key={date}
          accessible
          role="img"
          aria-label={joinDetails(formatDate(date), formatMinutes(minutes))}
          isFlexible
          align="center"
          gap={6}
        >
          <Text variant="micro" color="quiet" isTabular maxFontSizeMultiplier={1.3}>
            {minutes > 0 ? minutes : '–'}
          </Text>
          <View style={styles.track}>
            {totals.map(total => (
              <View
                key={total.course?.id ?? ''}
                style={{
                  height: total.minutes * pointsPerMinute,
                  backgroundColor: tones[getCourseTone(schedule, total.course)].ink,
                }}
              />
            ))}
          </View>
          <Text
            variant="micro"
            color={date === today ? 'accent' : 'quiet'}
            maxFontSizeMultiplier={1.3}
          >
            {formatDate(date, 'shortWeekday')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 22,
    height: TRACK_HEIGHT,
    flexDirection: 'column-reverse',
    gap: 1,
    borderRadius: 6,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
}));
