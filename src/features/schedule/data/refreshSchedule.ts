import type { CourseListing } from '@nextbell/contract';
import { useEffect } from 'react';
import { campusStatusQuery } from '@/features/campus-status';
import { refreshQuery } from '@/shared/api/queryClient';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Schedule } from '@/shared/schedule/types';
import { getCourseListingsQuery, getTimetableQuery, listCourseIds } from './queries';
import { loadSchedule } from './useSchedule';

export async function refreshSchedule(runtime: Runtime): Promise<void> {
  const { termId } = await loadSchedule(runtime);
  await Promise.allSettled([
    refreshQuery(runtime, getTimetableQuery(termId)),
    refreshQuery(runtime, campusStatusQuery),
  ]);
}

export async function refetchListings(runtime: Runtime, termId: string): Promise<void> {
  const { records } = runtime;
  const query = { ...getCourseListingsQuery(termId), staleTimeMs: 0 };
  await refreshQuery(runtime, query);
  // The call above may have joined a request that was sent before the latest course was added.
  const listings = records.get(query.record) ?? {};
  if (listCourseIds(records, termId).some(id => !(id in listings)))
    await refreshQuery(runtime, query);
}

/** The listings of the schedule's courses, by course id. Fetches them again for a new course. */
export function useCourseListings({
  termId,
  courses,
}: Schedule): Record<string, CourseListing> | null {
  const runtime = useRuntime();
  const listings = useCachedQuery(getCourseListingsQuery(termId), {
    isEnabled: courses.length > 0,
  }).data;

  const unlistedCourseCount = listings
    ? courses.filter(course => !(course.id in listings)).length
    : 0;
  useEffect(() => {
    if (unlistedCourseCount === 0) return;
    // On failure a new course keeps its Chinese name until the next refresh.
    refetchListings(runtime, termId).catch(() => undefined);
  }, [runtime, termId, unlistedCourseCount]);

  return listings;
}
