import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { getTermNumber } from '../model/terms';
import { gradesQuery } from './gradesQuery';

/** The regular terms with courses, latest first. Null while the grades load for the first time. */
export function useEnrolledTermIds(currentTermId: string): string[] | null {
  const { data: history, errorCode } = useCachedQuery(gradesQuery);
  if (!history && !errorCode) return null;
  const termIds = (history?.terms ?? [])
    .filter(({ termId, courses }) => courses.length > 0 && getTermNumber(termId) <= 2)
    .map(({ termId }) => termId);
  return [...new Set([currentTermId, ...termIds.reverse()])];
}
