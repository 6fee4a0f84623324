import type { AppTimeline } from '@/device/timeline';
import { lockSettingsRecord } from '@/features/lock';
import { useSchedule } from '@/features/schedule';
import { timerRecord } from '@/features/timer';
import { useNow } from '@/shared/runtime/useNow';
import { useItems } from '@/shared/schedule/useItems';
import { useRecord } from '@/shared/storage/useRecord';
import { buildTimeline } from '../model/buildTimeline';
import { countdownSettingsRecord, studyItemSource } from './timelineInputs';

/** The first entry of each list is the current one. */
export function useTimeline(): AppTimeline {
  const now = useNow();
  const schedule = useSchedule();
  const datedItems = useItems(studyItemSource, schedule);
  const timer = useRecord(timerRecord);
  const countdownSettings = useRecord(countdownSettingsRecord);
  const isLockEnabled = useRecord(lockSettingsRecord).isEnabled;
  return buildTimeline({ schedule, datedItems, timer, countdownSettings, isLockEnabled }, now);
}
