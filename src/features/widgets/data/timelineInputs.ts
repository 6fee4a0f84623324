import { toSchoolDate } from '@nextbell/contract';
import * as z from 'zod/mini';
import { examContribution } from '@/features/exams';
import { lockSettingsRecord } from '@/features/lock';
import { taskContribution } from '@/features/tasks';
import { timerRecord } from '@/features/timer';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { combineItemSources } from '@/shared/schedule/itemSource';
import type { Schedule } from '@/shared/schedule/types';
import { defineRecord, type RecordDefinition } from '@/shared/storage/record';
import type { TimelineInputs } from '../model/buildTimeline';

export const countdownSettingsRecord = defineRecord({
  key: 'countdownSettings',
  version: 1,
  schema: z.object({ class: z.boolean(), exam: z.boolean(), timer: z.boolean() }),
  initialValue: { class: true, exam: true, timer: true },
});

export const studyItemSource = combineItemSources(
  [examContribution, taskContribution].flatMap(({ datedItems }) => datedItems ?? []),
);

/** The records that the timeline depends on, besides those of `schedule`. */
export function listTimelineRecords(schedule: Schedule): RecordDefinition<unknown>[] {
  return [
    countdownSettingsRecord,
    lockSettingsRecord,
    timerRecord,
    ...studyItemSource.listRecords(schedule),
  ];
}

/** The records of `listTimelineRecords` must be loaded. */
export function getTimelineInputs(
  { device, records }: Runtime,
  schedule: Schedule,
): TimelineInputs {
  return {
    schedule,
    datedItems: studyItemSource.listItems(records, schedule, toSchoolDate(device.clock.getNow())),
    timer: records.get(timerRecord),
    countdownSettings: records.get(countdownSettingsRecord),
    isLockEnabled: records.get(lockSettingsRecord).isEnabled,
  };
}
