import type { Shift } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/shared/design-system/Card';
import { Row } from '@/shared/design-system/Layout';
import { ListRow, type ListRowProps } from '@/shared/design-system/ListRow';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { formatTimeRange, formatWeekday, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import { findClashingCourse, toShiftInterval } from '../model/jobs';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface ShiftsProps {
  shifts: Shift[];
  schedule: Schedule;
}

/** Decorative: the fit badge and `ShiftRows` state the same in words. */
export function WorkdayStrip({ shifts, schedule }: ShiftsProps): ReactNode {
  useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Row aria-hidden wraps gap={4}>
      {WEEKDAYS.map(weekday => {
        const dayShifts = shifts.filter(shift => shift.weekday === weekday);
        const tone = dayShifts.some(shift => findClashingCourse(schedule, shift)) ? 'red' : 'green';
        const isWorkday = dayShifts.length > 0;
        return (
          <View
            key={weekday}
            style={[
              styles.day,
              isWorkday && { backgroundColor: tones[tone].tint, borderColor: tones[tone].ink },
            ]}
          >
            <Text variant="micro" color={isWorkday ? tone : 'quiet'}>
              {formatWeekday(weekday)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

export function ShiftRows({ shifts, schedule }: ShiftsProps): ReactNode {
  const { t } = useTranslation();

  function describeShift(shift: Shift): Pick<ListRowProps, 'icon' | 'tone' | 'subtitle'> {
    if (!schedule.hasTimetable) return { icon: 'time-outline', tone: 'neutral' };
    const course = findClashingCourse(schedule, shift);
    return course
      ? {
          icon: 'alert-circle-outline',
          tone: 'red',
          subtitle: t('events.clash', { course: formatCourseName(course) }),
        }
      : { icon: 'checkmark', tone: 'green', subtitle: t('jobs.free') };
  }

  return (
    <RowGroup>
      {shifts.map((shift, index) => (
        <ListRow
          key={index}
          title={joinDetails(formatWeekday(shift.weekday), formatTimeRange(toShiftInterval(shift)))}
          {...describeShift(shift)}
        />
      ))}
    </RowGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    flexGrow: 1,
    minWidth: '12%',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.block,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
