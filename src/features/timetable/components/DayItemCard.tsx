import { isInInterval, toClockTime, type Instant } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS, type Tone } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatDuration, joinDetails, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName, formatPeriods, formatVenue } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import type { DayPlanItem } from '../model/dayPlan';

const HEIGHT_PER_PERIOD = 42;
const MAX_SCALED_PERIOD_COUNT = 4;

function getItemTone({ meeting, isTrial, isClashing }: DayPlanItem): Tone {
  if (isClashing) return 'red';
  return isTrial || meeting.cancellation ? 'neutral' : meeting.course.tone;
}

interface DayItemCardProps {
  schedule: Schedule;
  item: DayPlanItem;
  now: Instant;
  onPress: () => void;
}

export function DayItemCard({ schedule, item, now, onPress }: DayItemCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { meeting, isTrial, isClashing } = item;
  const { course, cancellation, origin } = meeting;
  const tone = getItemTone(item);
  const { ink, tint } = useTheme().tones[tone];
  const periodCount = Math.min(
    meeting.periodEnd - meeting.periodStart + 1,
    MAX_SCALED_PERIOD_COUNT,
  );
  const isInProgress = isInInterval(now, meeting) && !cancellation && !isTrial;
  const status = joinDetails(
    isClashing && t('schedule.clash'),
    isTrial && t('timetable.trial'),
    origin !== 'timetable' && t(`schedule.origin.${origin}`),
    cancellation && t(`schedule.cancellation.${cancellation}`),
    isInProgress && t('timetable.inProgress', { duration: formatDuration(meeting.end - now) }),
  );

  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, { minHeight: periodCount * HEIGHT_PER_PERIOD }]}
    >
      <Column justify="space-between" style={styles.times}>
        <Text variant="strong" isTabular>
          {toClockTime(meeting.start)}
        </Text>
        <Text variant="caption" color="quiet" isTabular>
          {toClockTime(meeting.end)}
        </Text>
      </Column>
      <View
        style={[styles.card, { backgroundColor: tint, borderColor: ink }, isTrial && styles.dashed]}
      >
        {!isTrial && <View style={[styles.colorBar, { backgroundColor: ink }]} />}
        <Column isFlexible gap={2}>
          <Text variant="section" color={tone} style={cancellation && styles.cancelled}>
            {formatCourseName(course)}
          </Text>
          <Text color={tone}>{formatVenue(schedule, meeting)}</Text>
          {!course.isOwnEntry && (
            <Text variant="caption" color="soft">
              {joinDetails(formatPeriods(meeting), joinList(course.teachers))}
            </Text>
          )}
          {status ? (
            <Row gap={4}>
              {isClashing && <Icon name="warning" size={14} color={tone} />}
              <Text variant="label" color={tone} style={styles.status}>
                {status}
              </Text>
            </Row>
          ) : null}
        </Column>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: 10 },
  times: { minWidth: 42, paddingVertical: 12 },
  card: { flex: 1, flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADIUS.field },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  colorBar: { width: 4, borderRadius: 2 },
  cancelled: { textDecorationLine: 'line-through' },
  status: { flexShrink: 1 },
}));
