import type { Instant } from '@nextbell/contract';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { setMember } from '@/shared/storage/mapMembers';
import { createItemId } from '@/shared/sync';
import { toSession, type StudySession } from '../model/history';
import type { Timer, TimerPlan } from '../model/timer';
import { studySessionsRecord, timerRecord } from './records';

/** Idempotent, so a termination before the timer is replaced neither loses nor repeats a session. */
async function storeCurrentSession({ records, device }: Runtime): Promise<StudySession | null> {
  const timer = await records.load(timerRecord);
  const session = timer && toSession(timer, device.clock.getNow());
  if (session) await setMember(records, studySessionsRecord, session);
  return session;
}

/** Replaces the current timer, and keeps its session. */
export async function startTimer(runtime: Runtime, plan: TimerPlan): Promise<void> {
  const { records, device } = runtime;
  if (plan.mode !== 'stopwatch') await device.notifier.requestPermission();
  await storeCurrentSession(runtime);
  await records.update(timerRecord, () => ({
    ...plan,
    id: createItemId(),
    closedIntervals: [],
    resumedAt: device.clock.getNow(),
  }));
}

/** Returns the stored session, or null if the timer does not count as one. */
export async function stopTimer(runtime: Runtime): Promise<StudySession | null> {
  const session = await storeCurrentSession(runtime);
  await runtime.records.update(timerRecord, () => null);
  return session;
}

export function updateTimer(
  { records, device }: Runtime,
  getNextTimer: (timer: Timer, now: Instant) => Timer,
): Promise<void> {
  return records.update(timerRecord, timer => timer && getNextTimer(timer, device.clock.getNow()));
}
