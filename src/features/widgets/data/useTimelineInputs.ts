import { lockSettingsRecord } from '@/features/lock';
import { useSchedule } from '@/features/schedule';
import { timerRecord } from '@/features/timer';
import { useItems } from '@/shared/schedule/useItems';
import { useRecord } from '@/shared/storage/useRecord';
import type { TimelineInputs } from '../model/buildTimeline';
import { countdownSettingsRecord, studyItemSource } from './timelineInputs';

export function useTimelineInputs(): TimelineInputs {
  const schedule = useSchedule();
  const datedItems = useItems(studyItemSource, schedule);
  const timer = useRecord(timerRecord);
  const countdownSettings = useRecord(countdownSettingsRecord);
  const isLockEnabled = useRecord(lockSettingsRecord).isEnabled;
  return { schedule, datedItems, timer, countdownSettings, isLockEnabled };
}
