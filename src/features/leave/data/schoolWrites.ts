import { getErrorCode, type DateRange, type SchoolDate } from '@nextbell/contract';
import {
  applyForLeaveCall,
  findNewRequest,
  withdrawLeaveCall,
  type LeaveApplication,
  type LeaveList,
  type LeaveResult,
} from '@nextbell/contract/leave';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { SentDay } from '../model/requests';
import { leaveStateRecord, updateLeaveState } from './leaveState';
import { getLeaveQuery } from './queries';

/** Ends the unconfirmed writes of `day`: as sent if there is a `requestId`, else as not sent. */
function settleWrite(runtime: Runtime, day: SentDay, requestId: string | null): Promise<void> {
  return updateLeaveState(runtime, ({ unconfirmedWrites, sentByRequestId }) => ({
    unconfirmedWrites: unconfirmedWrites.filter(write => write.day !== day),
    sentByRequestId: requestId ? { ...sentByRequestId, [requestId]: day } : sentByRequestId,
  }));
}

/**
 * Fetches the list of the term that contains `date`, and settles the unconfirmed writes that it shows.
 * Bypasses the query client, which could join a request that started before the write.
 */
export async function reloadLeaveList(runtime: Runtime, date: SchoolDate): Promise<LeaveList> {
  const { campusData, records } = runtime;
  const query = getLeaveQuery(campusData.getOfficialTermId(date));
  const list = await query.fetch(runtime);
  await records.cache(query.record, list);

  for (const { day, knownIds } of (await records.load(leaveStateRecord)).unconfirmedWrites) {
    const settledIds = Object.keys(records.get(leaveStateRecord).sentByRequestId);
    const request = findNewRequest(list.requests, day.date, [...knownIds, ...settledIds]);
    if (request) await settleWrite(runtime, day, request.id);
  }
  return list;
}

/** Never repeats the write. After a lost response, the list decides whether it took effect. */
async function confirmUnknownResult(
  runtime: Runtime,
  error: unknown,
  date: SchoolDate,
  findAffectedId: (list: LeaveList) => string | undefined,
): Promise<LeaveResult> {
  if (getErrorCode(error) !== 'result-unknown') throw error;
  const requestId = await reloadLeaveList(runtime, date).then(findAffectedId, () => undefined);
  if (requestId === undefined) throw error;
  return { outcome: 'accepted', requestId };
}

/** Records the write before sending it, so that it is not sent twice even if the app is terminated. */
export async function applyForDay(
  runtime: Runtime,
  day: SentDay,
  content: Pick<LeaveApplication, 'reason' | 'attachment'>,
  knownIds: string[],
): Promise<LeaveResult> {
  const { date, periods, kindLabel, officialGround } = day;
  await updateLeaveState(runtime, ({ unconfirmedWrites }) => ({
    unconfirmedWrites: [{ day, knownIds }, ...unconfirmedWrites],
  }));
  try {
    const result = await runtime.api.call(applyForLeaveCall, {
      date,
      periods,
      kindLabel,
      officialGround,
      ...content,
    });
    // If storage fails here the write stays unconfirmed, and the next list settles it.
    await settleWrite(runtime, day, result.outcome === 'accepted' ? result.requestId : null).catch(
      () => undefined,
    );
    return result;
  } catch (error) {
    if (getErrorCode(error) !== 'result-unknown') await settleWrite(runtime, day, null);
    return confirmUnknownResult(
      runtime,
      error,
      date,
      list => findNewRequest(list.requests, date, knownIds)?.id,
    );
  }
}

export async function withdrawRequest(
  runtime: Runtime,
  { id, startDate, endDate }: DateRange & { id: string },
): Promise<LeaveResult> {
  try {
    const result = await runtime.api.call(withdrawLeaveCall, { id, startDate, endDate });
    // The result stands even if the list cannot be refreshed now.
    await reloadLeaveList(runtime, startDate).catch(() => undefined);
    return result;
  } catch (error) {
    return confirmUnknownResult(
      runtime,
      error,
      startDate,
      ({ requests, isInMenu, skippedRowCount }) => {
        const isStanding = requests.some(
          request => request.id === id && request.status !== 'withdrawn',
        );
        return isInMenu && skippedRowCount === 0 && !isStanding ? id : undefined;
      },
    );
  }
}
