import { getWeekday, toClockTime, type BellTimes, type SchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/shared/design-system/theme';
import { WeekGrid, type WeekGridBlock, type WeekGridDay } from '@/shared/design-system/WeekGrid';
import { formatDate, formatTimeRange, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/runtime/useNow';
import { formatCourseName, formatRoomLabels } from '@/shared/schedule/format';
import { getBellTimes } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import type { DayPlan, DayPlanItem } from '../model/dayPlan';
import { getPeriodPosition } from '../model/periodPosition';

const NOW_DOT_SIZE = 8;

function NowLine({ bellTimes, rowHeight }: { bellTimes: BellTimes; rowHeight: number }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const position = getPeriodPosition(bellTimes, now);
  if (position === null) return null;
  return (
    <View
      role="img"
      aria-label={t('timetable.nowAt', { time: toClockTime(now) })}
      style={[styles.nowMarker, { top: position * rowHeight - NOW_DOT_SIZE / 2 }]}
    >
      <View style={styles.nowDot} />
      <View style={styles.nowLine} />
    </View>
  );
}

function getCaption({ meeting, isTrial }: DayPlanItem, bellTimes: BellTimes): string {
  if (meeting.cancellation) return t('timetable.cancelled');
  if (isTrial) return t('timetable.trial');
  // Own entries, and evening classes on the other campus, do not start at their row's time.
  const startsOnRow = toClockTime(meeting.start) === bellTimes[meeting.periodStart - 1]?.[0];
  return joinDetails(
    (meeting.course.isOwnEntry || !startsOnRow) && formatTimeRange(meeting),
    meeting.rooms.length > 0 && formatRoomLabels(meeting.rooms),
    meeting.origin !== 'timetable' && t(`schedule.origin.${meeting.origin}`),
  );
}

interface WeekViewProps {
  schedule: Schedule;
  plans: DayPlan[];
  today: SchoolDate;
  firstWeekday: number;
  onOpenItem: (item: DayPlanItem) => void;
  onOpenDay: (date: SchoolDate) => void;
}

export function WeekView({
  schedule,
  plans,
  today,
  firstWeekday,
  onOpenItem,
  onOpenDay,
}: WeekViewProps): ReactNode {
  useTranslation();
  const bellTimes = getBellTimes(schedule, schedule.homeCampusId);

  function toBlock(item: DayPlanItem): WeekGridBlock {
    const { id, course, date, periodStart, periodEnd, cancellation } = item.meeting;
    return {
      // Without the date, so that changing week updates the blocks instead of remounting them.
      id: id.replace(date, ''),
      weekday: getWeekday(date),
      periodStart,
      periodEnd,
      title: formatCourseName(course),
      caption: getCaption(item, bellTimes),
      tone: item.isTrial ? 'neutral' : course.tone,
      isDashed: item.isTrial,
      isClashing: item.isClashing,
      isCancelled: cancellation !== null,
      onPress: () => onOpenItem(item),
    };
  }

  function toDay({ date, holiday }: DayPlan): WeekGridDay {
    return {
      weekday: getWeekday(date),
      caption: String(Number(date.slice(8))),
      accessibilityLabel: formatDate(date),
      isToday: date === today,
      note: holiday && t('timetable.holiday'),
      onPress: () => onOpenDay(date),
      renderOverlay: ({ rowHeight, periodCount }) =>
        date === today && (
          <NowLine bellTimes={bellTimes.slice(0, periodCount)} rowHeight={rowHeight} />
        ),
    };
  }

  return (
    <WeekGrid
      bellTimes={bellTimes}
      firstWeekday={firstWeekday}
      blocks={plans.flatMap(plan => plan.items).map(toBlock)}
      days={plans.map(toDay)}
    />
  );
}

const useStyles = createStyles(({ tones }) => ({
  nowMarker: {
    position: 'absolute',
    left: -NOW_DOT_SIZE / 2,
    right: 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: NOW_DOT_SIZE / 2,
    backgroundColor: tones.red.ink,
  },
  // Translucent, because a solid line through a name looks like a cancelled class's strikethrough.
  nowLine: { flex: 1, height: 2, opacity: 0.3, backgroundColor: tones.red.ink },
}));
