import type { ClockTime } from '@nextbell/contract';
import { groupBy } from 'es-toolkit/array';
import { t } from 'i18next';
import { sortBy } from '@/shared/collections';
import type { WeekGridBlock } from '@/shared/design-system/WeekGrid';
import { joinDetails } from '@/shared/i18n/format';
import { areSlotsClashing } from '@/shared/schedule/clashes';
import { formatCourseName, formatRoomLabels } from '@/shared/schedule/format';
import { listSlotTimes, listVisibleCourses } from '@/shared/schedule/meetings';
import type { Schedule, ScheduledSlot } from '@/shared/schedule/types';

/** One slot of the usual week, without dates. */
export interface PatternBlock extends WeekGridBlock, Pick<ScheduledSlot, 'weeks'> {
  courseId: string;
  startTime: ClockTime;
  endTime: ClockTime;
}

function listSlotBlocks(schedule: Schedule, isTrial: boolean, showsRooms: boolean): PatternBlock[] {
  return listVisibleCourses(schedule).flatMap(course =>
    course.slots.map((slot, index): PatternBlock => {
      const { weekday, periodStart, periodEnd, weeks, rooms } = slot;
      const times = listSlotTimes(schedule, slot).flat();
      return {
        id: `${course.id}/${index}`,
        courseId: course.id,
        weekday,
        periodStart,
        periodEnd,
        weeks,
        startTime: times[0] ?? '',
        endTime: times.at(-1) ?? '',
        title: formatCourseName(course),
        caption: joinDetails(
          isTrial
            ? t('timetable.trial')
            : showsRooms && rooms.length > 0 && formatRoomLabels(rooms),
          weeks !== 'every' && t(`schedule.weeks.${weeks}`),
        ),
        tone: isTrial ? 'neutral' : course.tone,
        isDashed: isTrial,
      };
    }),
  );
}

function areBlocksClashing(first: PatternBlock, second: PatternBlock): boolean {
  // Two own entries can share a period without sharing a minute.
  const sharesTime = first.startTime < second.endTime && second.startTime < first.endTime;
  return first.courseId !== second.courseId && sharesTime && areSlotsClashing(first, second);
}

/** In order of their first period. */
export function listPatternBlocks(
  schedule: Schedule,
  trialSchedule: Schedule | null,
  { showsRooms = true } = {},
): PatternBlock[] {
  const blocks = [
    ...listSlotBlocks(schedule, false, showsRooms),
    ...(trialSchedule ? listSlotBlocks(trialSchedule, true, showsRooms) : []),
  ];
  const blocksByWeekday = groupBy(blocks, block => block.weekday);
  return sortBy(blocks, block => block.periodStart).map(block => ({
    ...block,
    isClashing: blocksByWeekday[block.weekday]?.some(other => areBlocksClashing(block, other)),
  }));
}
