import { useMemo } from 'react';
import { listUniquePosts } from '@/features/boards';
import { useCachedQuery, type QueryResult } from '@/shared/api/useCachedQuery';
import { useToday } from '@/shared/runtime/useNow';
import { listEventVenues, type EventVenue } from '../model/events';
import { eventsTopic } from './eventsTopic';

export function useTodayEventVenues({ isEnabled = true } = {}): QueryResult<EventVenue[]> {
  const result = useCachedQuery(eventsTopic.query, { isEnabled });
  const today = useToday();
  const data = useMemo(
    () => result.data && listEventVenues(listUniquePosts(result.data), today),
    [result.data, today],
  );
  return { ...result, data };
}
