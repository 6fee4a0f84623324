import { DAY_MS, toInstant } from '@nextbell/contract';
import {
  findCatalogEntriesCall,
  getCourseKey,
  type CatalogEntries,
} from '@nextbell/contract/grades';
import { memoize } from 'es-toolkit/function';
import { profileQuery } from '@/features/schedule';
import { defineQuery, type Query } from '@/shared/api/query';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { useToday } from '@/shared/runtime/useNow';
import { useRecord, useRecordEntry } from '@/shared/storage/useRecord';

const NO_ENTRIES: CatalogEntries = {};

interface CourseName {
  termId: string;
  name: string;
}

export interface Catalog {
  entries: CatalogEntries;
  /** `failed`: some courses were never looked up, and cannot be at the moment. */
  status: 'complete' | 'loading' | 'failed';
}

/** Every render of a grades screen checks all of the student's courses. */
const getEntryKey = memoize(getCourseKey);

function getCatalogQuery(
  cacheName: string,
  department: string,
  courses: CourseName[],
): Query<CatalogEntries> {
  return defineQuery({
    key: `catalogEntries/${cacheName}/${department}`,
    call: findCatalogEntriesCall,
    getInput: () => ({
      department,
      terms: [...new Set(courses.map(course => course.termId))].map(termId => ({
        termId,
        names: courses.filter(course => course.termId === termId).map(course => course.name),
      })),
    }),
    staleTimeMs: 0,
    merge: (response, cached) => ({ ...cached, ...response }),
  });
}

/** The entries that `useCatalogEntries` has stored. Sends no request. */
export function useCachedCatalogEntries(cacheName: string): CatalogEntries {
  const department = useRecord(profileQuery.record)?.department ?? '';
  return useRecord(getCatalogQuery(cacheName, department, []).record) ?? NO_ENTRIES;
}

/** Looks `courses` up in their terms' offerings: each one once, or again after `maxAgeDays`. */
export function useCatalogEntries(
  cacheName: string,
  courses: CourseName[],
  maxAgeDays = Infinity,
): Catalog {
  const department = useRecord(profileQuery.record)?.department ?? '';
  const today = useToday();
  const stored = useRecordEntry(getCatalogQuery(cacheName, department, []).record);
  const entries = stored?.value ?? NO_ENTRIES;
  const newCourses = courses.filter(course => !(getEntryKey(course.name) in entries));
  const isExpired = toInstant(today) - (stored?.savedAt ?? 0) > maxAgeDays * DAY_MS;
  const requestedCourses = isExpired ? courses : newCourses;

  const { errorCode } = useCachedQuery(getCatalogQuery(cacheName, department, requestedCourses), {
    isEnabled: requestedCourses.length > 0,
  });
  if (newCourses.length === 0) return { entries, status: 'complete' };
  return { entries, status: errorCode ? 'failed' : 'loading' };
}
