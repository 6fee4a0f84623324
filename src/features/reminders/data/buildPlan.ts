import { toSchoolDate } from '@nextbell/contract';
import { campusStatusQuery } from '@/features/campus-status';
import { commuteRecord } from '@/features/commute';
import { datedItemSource, reminderPauseSource, reminderSource } from '@/features/contributions';
import { dismissedItemIdsRecord } from '@/features/highlights';
import { mutedCourseIdsRecord } from '@/features/schedule';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { Reminder } from '@/shared/schedule/reminder';
import type { Schedule } from '@/shared/schedule/types';
import type { RecordDefinition } from '@/shared/storage/record';
import { planReminders } from '../model/planReminders';
import { reminderSettingsRecord } from '../model/settings';

const PLAN_RECORDS = {
  settings: reminderSettingsRecord,
  mutedCourseIds: mutedCourseIdsRecord,
  commute: commuteRecord,
  campusStatus: campusStatusQuery.record,
  dismissedIds: dismissedItemIdsRecord,
};

/** The records that the plan depends on, besides those of `schedule`. */
export function listPlanRecords(schedule: Schedule): RecordDefinition<unknown>[] {
  return [
    ...Object.values(PLAN_RECORDS),
    ...[datedItemSource, reminderSource, reminderPauseSource].flatMap(source =>
      source.listRecords(schedule),
    ),
  ];
}

/** The records of `listPlanRecords` must be loaded. */
export function buildPlan({ records }: Runtime, schedule: Schedule, now: number): Reminder[] {
  const { settings, campusStatus, dismissedIds, ...values } = records.getAll(PLAN_RECORDS);
  const today = toSchoolDate(now);
  const data = {
    ...values,
    schedule,
    forecasts: campusStatus?.weather.forecasts ?? null,
    datedItems: datedItemSource
      .listItems(records, schedule, today)
      .filter(item => !dismissedIds.includes(item.id)),
    featureReminders: reminderSource.listItems(records, schedule, today),
    pauses: reminderPauseSource.listItems(records, schedule, today),
  };
  return planReminders(data, settings, now);
}
