import type { Timetable } from '@nextbell/contract';
import { getTimetableCall } from '@nextbell/contract/timetable';
import { cacheResponse } from '@/shared/api/queryClient';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { getRollQuery } from './rollQuery';

/** Also caches the roll that comes with it. */
export async function fetchTimetable(runtime: Runtime, termId: string): Promise<Timetable> {
  const { roll, ...timetable } = await runtime.api.call(getTimetableCall, { termId });
  // The Attendance screen reports a roll that has become empty.
  if (roll) await cacheResponse(runtime, getRollQuery(termId), roll).catch(() => undefined);
  return timetable;
}
