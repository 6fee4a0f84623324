import { refreshQuery } from '@/shared/api/queryClient';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { Service } from '@/shared/runtime/service';
import { getCourseListingsQuery } from './queries';
import { refreshSchedule } from './refreshSchedule';
import { loadSchedule } from './useSchedule';

async function fetchMissingListings(runtime: Runtime): Promise<void> {
  const { termId, courses } = await loadSchedule(runtime);
  const query = getCourseListingsQuery(termId);
  if (courses.length > 0 && runtime.records.get(query.record) === null)
    await refreshQuery(runtime, query);
}

export const scheduleService: Service = {
  // A sign-in through a link can open a screen that shows English course names but fetches none.
  start(runtime) {
    // On failure, Today fetches them.
    fetchMissingListings(runtime).catch(() => undefined);
    return () => undefined;
  },
  refresh: refreshSchedule,
};
