import { isDateInRange } from '@nextbell/contract';
import type { TermRoll } from '@nextbell/contract/attendance';
import { isActiveRequest, type LeaveList, type LeaveRequest } from '@nextbell/contract/leave';
import * as z from 'zod/mini';
import { sortBy } from '@/shared/collections';
import { attachmentSchema, leaveDaySchema, type LeaveDay } from './draft';

/** What this phone sent for one request, because the school's list omits the kind and the periods. */
export const sentDaySchema = z.extend(leaveDaySchema, {
  draftId: z.string(),
  kindLabel: z.string(),
  officialGround: z.string(),
  attachment: z.nullable(attachmentSchema),
});
export type SentDay = z.infer<typeof sentDaySchema>;

export interface DetailedRequest extends LeaveRequest {
  /** Empty if the request was made elsewhere and is not in the roll yet. */
  days: LeaveDay[];
  kindLabel: string;
  sentDay: SentDay | null;
}

export interface RequestSources {
  list: LeaveList | null;
  roll: TermRoll | null;
  state: { sentByRequestId: Record<string, SentDay> };
}

/** Adds each request's kind and periods, from this phone or else from the roll. Latest first. */
export function listDetailedRequests({ list, roll, state }: RequestSources): DetailedRequest[] {
  const requests = sortBy(list?.requests ?? [], request => Date.parse(request.startDate)).reverse();
  return requests.map(request => {
    const sentDay = state.sentByRequestId[request.id];
    if (sentDay) {
      const { date, periods, kindLabel } = sentDay;
      return { ...request, sentDay, kindLabel, days: [{ date, periods }] };
    }
    const entries = (roll?.entries ?? []).filter(
      ({ kind, date }) =>
        request.status === 'approved' && kind === 'leave' && isDateInRange(date, request),
    );
    const days = [...new Set(entries.map(entry => entry.date))].map(date => ({
      date,
      periods: entries.filter(entry => entry.date === date).flatMap(entry => entry.period ?? []),
    }));
    return { ...request, sentDay: null, kindLabel: entries[0]?.kindLabel ?? '', days };
  });
}

/** The periods that a submitted or approved request is known to cover. */
export function listLeaveDays(sources: RequestSources): LeaveDay[] {
  return listDetailedRequests(sources)
    .filter(isActiveRequest)
    .flatMap(request => request.days);
}
