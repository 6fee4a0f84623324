import { termIdSchema } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { Screen } from '@/shared/design-system/Screen';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { useNow } from '@/shared/runtime/useNow';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { LeaveForm } from '../components/LeaveForm';
import { leaveStateRecord, type LeaveState } from '../data/leaveState';
import { getLeaveQuery } from '../data/queries';
import type { LeaveDraft } from '../model/draft';
import { createEditDraft, createLinkedDraft } from '../model/initialDraft';
import { listDetailedRequests } from '../model/requests';

/** Opens a stored draft (`draft`), an edit (`edit`, `term`) or a new request (`date`, `periods`). */
export function LeaveFormScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useDestinationParams();
  const now = useNow();
  const schedule = useSchedule(termIdSchema.safeParse(params.term).data);
  const stateEntry = useRecordEntry(leaveStateRecord);
  const listEntry = useRecordEntry(getLeaveQuery(schedule.termId).record);

  function resolveDraft(state: LeaveState): LeaveDraft {
    const storedDraft = state.drafts.find(
      ({ id, replaces }) => id === params.draft || (replaces && replaces.id === params.edit),
    );
    if (storedDraft) return storedDraft;
    const requests = listDetailedRequests({ list: listEntry?.value ?? null, roll: null, state });
    const request = requests.find(({ id, canWithdraw }) => id === params.edit && canWithdraw);
    return request ? createEditDraft(schedule, request) : createLinkedDraft(schedule, now, params);
  }

  return (
    <Screen title={t('leave.form.title')}>
      {stateEntry && listEntry ? (
        <LeaveForm
          key={JSON.stringify(params)}
          schedule={schedule}
          initialDraft={resolveDraft(stateEntry.value)}
        />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
