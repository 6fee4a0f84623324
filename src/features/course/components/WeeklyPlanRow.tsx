import { toInstant } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { WeeklyPlanItem } from '@/features/syllabus';
import { AddTaskButton } from '@/features/tasks';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { formatDate, formatDateRange, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';
import { getTermWeekRange } from '@/shared/schedule/calendar';
import { isActiveMeeting, listMeetings } from '@/shared/schedule/meetings';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import type { CourseTabProps } from './tabProps';

interface WeeklyPlanRowProps extends CourseTabProps {
  item: WeeklyPlanItem;
  /** Null outside the term. */
  currentWeek: number | null;
}

export function WeeklyPlanRow({
  schedule,
  course,
  item,
  currentWeek,
}: WeeklyPlanRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { week, topic, examKind } = item;
  const range = schedule.term && getTermWeekRange(schedule.term, week);
  const meeting = (range ? listMeetings(schedule, range) : []).find(
    candidate => candidate.course.id === course.id && isActiveMeeting(candidate),
  );
  const due = meeting?.start ?? (range && toInstant(range.endDate, '23:59'));
  const isCurrent = week === currentWeek;
  const isPast = currentWeek !== null && week < currentWeek;
  const color = examKind ? 'orange' : 'soft';
  const caption = joinDetails(
    isCurrent && t('course.syllabus.thisWeek'),
    examKind && t(`course.syllabus.gradingLabels.${examKind}`),
    meeting ? formatDate(meeting.date) : range && formatDateRange(range),
  );

  return (
    <Row gap={12} style={[styles.row, isCurrent && styles.currentRow]}>
      <View style={[styles.week, examKind && styles.examWeek, isCurrent && styles.currentWeek]}>
        <Text variant="label" color={isCurrent ? 'onAccent' : color} isTabular>
          {week}
        </Text>
      </View>
      <Column accessible isFlexible gap={2}>
        <TranslatedText variant={isPast ? 'body' : 'strong'} color={isPast ? 'quiet' : 'main'}>
          {topic}
        </TranslatedText>
        {caption ? (
          <Text variant="caption" color={isCurrent ? 'accent' : 'quiet'}>
            {caption}
          </Text>
        ) : null}
      </Column>
      {due !== null && due >= toInstant(today) && (
        <AddTaskButton course={course} title={topic} due={due} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: { minHeight: 56, paddingLeft: 16, paddingRight: 4, paddingVertical: 6 },
  currentRow: { backgroundColor: tones.accent.tint },
  week: {
    minWidth: 30,
    alignItems: 'center',
    padding: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.neutral.tint,
  },
  examWeek: { backgroundColor: tones.orange.tint },
  currentWeek: { backgroundColor: tones.accent.ink },
}));
