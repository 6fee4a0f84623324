import type { LeaveList } from '@nextbell/contract/leave';
import { getRollQuery } from '@/features/schedule';
import { useCachedQuery, type QueryResult } from '@/shared/api/useCachedQuery';
import { useRecord } from '@/shared/storage/useRecord';
import type { LeaveDay } from '../model/draft';
import { listLeaveDays, type RequestSources } from '../model/requests';
import { leaveStateRecord } from './leaveState';
import { getLeaveQuery } from './queries';

export function useRequestSources(
  termId: string,
): RequestSources & { result: QueryResult<LeaveList> } {
  const result = useCachedQuery(getLeaveQuery(termId));
  const roll = useCachedQuery(getRollQuery(termId)).data;
  return { result, list: result.data, roll, state: useRecord(leaveStateRecord) };
}

export function useLeaveDays(termId: string): LeaveDay[] {
  return listLeaveDays(useRequestSources(termId));
}
