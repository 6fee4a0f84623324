import { campusStatusQuery } from '@/features/campus-status';
import { useSchedule } from '@/features/schedule';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { buildLibraryCalendar, type LibraryCalendar } from '../model/openingHours';

export function useLibraryCalendar(): LibraryCalendar {
  return buildLibraryCalendar(useSchedule(), useCachedQuery(campusStatusQuery).data?.notices);
}
