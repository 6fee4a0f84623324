import { campusStatusQuery } from '@/features/campus-status';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { listCalendarItems } from '../model/calendarItems';
import { listClosureItems } from '../model/closureItems';
import { listNoticeItems } from '../model/noticeItems';

/** Dated items that the school or the city announces. */
export const noticeItemSource = defineItemSource(
  () => ({ campusStatus: campusStatusQuery.record }),
  ({ campusStatus }, schedule, today) => [
    ...listClosureItems(schedule, campusStatus?.closures.alerts ?? [], today),
    ...listNoticeItems(schedule.campusData, campusStatus?.notices ?? [], today),
    ...listCalendarItems(schedule.campusData),
  ],
);
