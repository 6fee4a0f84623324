import { HOUR_MS, toSchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import { getRollQuery, loadSchedule } from '@/features/schedule';
import { refreshQuery } from '@/shared/api/queryClient';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { Contribution, LocalData } from '@/shared/schedule/contribution';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { listCoveredClasses } from '../model/classPeriods';
import { listLeaveDays } from '../model/requests';
import { leaveStateRecord, type LeaveState } from './leaveState';
import { getLeaveQuery } from './queries';

const BACKGROUND_STALE_TIME_MS = 6 * HOUR_MS;

/** A rejection must switch class reminders back on, so undecided future leave is refreshed. */
async function refreshPendingLeave(runtime: Runtime): Promise<void> {
  const query = getLeaveQuery((await loadSchedule(runtime)).termId);
  const today = toSchoolDate(runtime.device.clock.getNow());
  const list = await runtime.records.load(query.record);
  if (list?.requests.some(({ status, endDate }) => status === 'submitted' && endDate >= today)) {
    await refreshQuery(runtime, { ...query, staleTimeMs: BACKGROUND_STALE_TIME_MS });
  }
}

function listLocalData({ state: { drafts } }: { state: LeaveState }): LocalData[] {
  if (drafts.length === 0) return [];
  const mediaIds = drafts.flatMap(draft => draft.attachment?.mediaId ?? []);
  return [
    {
      label: t('leave.draftCount', { count: drafts.length }),
      key: 'leaveDrafts',
      value: drafts,
      mediaIds,
    },
  ];
}

export const leaveContribution: Contribution = {
  reminderPauses: defineItemSource(
    ({ termId }) => ({
      list: getLeaveQuery(termId).record,
      roll: getRollQuery(termId).record,
      state: leaveStateRecord,
    }),
    (sources, schedule) =>
      listCoveredClasses(schedule, listLeaveDays(sources)).flatMap(({ periods }) => periods),
  ),
  localData: defineItemSource(() => ({ state: leaveStateRecord }), listLocalData),
  service: { refresh: refreshPendingLeave },
};
