import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toSchoolDate, type SchoolDate } from '@nextbell/contract';
import { Card } from '@/shared/design-system/Card';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatDateRange, formatDateTime, formatMinutes, joinDetails } from '@/shared/i18n/format';
import { useNow } from '@/shared/runtime/useNow';
import { formatCourseName, formatRoomLabels } from '@/shared/schedule/format';
import { getCountdown, type Exam } from '../model/expectedExams';

const SOON_DAY_COUNT = 3;

export function formatExamTime(exam: Exam, today: SchoolDate): string {
  return exam.meeting
    ? formatDateTime(exam.start, today)
    : t('exams.dayUnknown', { range: formatDateRange(exam.examWeek) });
}

export function ExamTile({ exam, onPress }: { exam: Exam; onPress: () => void }): ReactNode {
  useTranslation();
  const styles = useStyles();
  const now = useNow();
  const countdown = getCountdown(exam, now);
  const color =
    countdown.kind === 'days' && countdown.dayCount > SOON_DAY_COUNT ? 'main' : 'orange';

  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        {countdown.kind === 'days' ? (
          <Text variant="display" color={color} isTabular>
            {countdown.dayCount}
            <Text
              variant="strong"
              color={color}
              style={styles.unit}
            >{` ${t('exams.dayUnit', { count: countdown.dayCount })}`}</Text>
          </Text>
        ) : (
          <Text variant="headline" color={color} isTabular style={styles.shortCountdown}>
            {countdown.kind === 'minutes'
              ? formatMinutes(countdown.minuteCount)
              : t(exam.meeting ? 'exams.now' : 'exams.thisWeek')}
          </Text>
        )}
        <Column gap={2}>
          <Text variant="strong" numberOfLines={2}>
            {formatCourseName(exam.course)}
          </Text>
          <Text variant="caption" color="quiet">
            {formatExamTime(exam, toSchoolDate(now))}
          </Text>
          <Text variant="caption" color="quiet">
            {joinDetails(t('exams.expected'), exam.meeting && formatRoomLabels(exam.meeting.rooms))}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 4 },
  unit: { letterSpacing: 0 },
  shortCountdown: { paddingVertical: 5 },
}));
