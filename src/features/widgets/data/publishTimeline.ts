import { toSchoolDate, type Instant } from '@nextbell/contract';
import i18next from 'i18next';
import { shallow } from 'zustand/shallow';
import { loadSchedule } from '@/features/schedule';
import { getActiveAccount } from '@/shared/api/account';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { createSerialQueue, type Enqueue } from '@/shared/runtime/serialQueue';
import { getTimelineInputs, listTimelineRecords } from './timelineInputs';

interface Publication {
  inputs: unknown[];
  /** iOS starts a Live Activity only when it receives a timeline during the countdown. */
  nextCountdownStart: Instant;
}

const lastPublications = new WeakMap<Runtime, Publication>();
/** Keeps a slow publication from overwriting a later one, or the clearing at sign-out. */
const getQueue = memoizeByKey<Runtime, Enqueue>(createSerialQueue);

async function runPublication(runtime: Runtime, skipIfUnchanged: boolean): Promise<void> {
  const { device, records } = runtime;
  const uid = getActiveAccount(records)?.uid;
  if (!uid) return;

  const [{ buildTimeline }, schedule] = await Promise.all([
    import('../model/buildTimeline'),
    loadSchedule(runtime),
  ]);
  const values = await Promise.all(
    listTimelineRecords(schedule).map(definition => records.load(definition)),
  );
  if (getActiveAccount(records)?.uid !== uid) return;

  const now = device.clock.getNow();
  const inputs = [schedule, toSchoolDate(now), i18next.language, ...values];
  const last = lastPublications.get(runtime);
  const isUnchanged = last && now < last.nextCountdownStart && shallow(inputs, last.inputs);
  if (skipIfUnchanged && isUnchanged) return;

  const timeline = buildTimeline(getTimelineInputs(runtime, schedule), now);
  const nextCountdownStart =
    timeline.countdowns.find(({ start }) => start > now)?.start ?? Infinity;
  // Recorded first, so that a persistent failure is not reported again on every record change.
  lastPublications.set(runtime, { inputs, nextCountdownStart });
  await device.extensions.publish(timeline);
}

export function publishTimeline(runtime: Runtime, { skipIfUnchanged = false } = {}): Promise<void> {
  return getQueue(runtime)(() => runPublication(runtime, skipIfUnchanged));
}

export function clearTimeline(runtime: Runtime): Promise<void> {
  return getQueue(runtime)(() => {
    lastPublications.delete(runtime);
    return runtime.device.extensions.clear();
  });
}
