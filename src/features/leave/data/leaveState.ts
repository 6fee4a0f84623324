import * as z from 'zod/mini';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { defineRecord } from '@/shared/storage/record';
import { leaveDraftSchema, type LeaveDraft } from '../model/draft';
import { sentDaySchema } from '../model/requests';

// One record, so that a day moves from a draft to a request in a single write.
const leaveStateSchema = z.object({
  drafts: z.array(leaveDraftSchema),
  sentByRequestId: z.record(z.string(), sentDaySchema),
  /** Writes that may have reached the school, with the request ids that existed before each. */
  unconfirmedWrites: z.array(z.object({ day: sentDaySchema, knownIds: z.array(z.string()) })),
});
export type LeaveState = z.infer<typeof leaveStateSchema>;

export const leaveStateRecord = defineRecord({
  key: 'leaveState',
  version: 1,
  schema: leaveStateSchema,
  initialValue: { drafts: [], sentByRequestId: {}, unconfirmedWrites: [] },
});

function listMediaIds({ drafts, sentByRequestId }: LeaveState): string[] {
  return [...drafts, ...Object.values(sentByRequestId)].flatMap(
    item => item.attachment?.mediaId ?? [],
  );
}

/** Also deletes the attachments that nothing refers to any more. */
export async function updateLeaveState(
  { records, device }: Runtime,
  getChanges: (state: LeaveState) => Partial<LeaveState>,
): Promise<void> {
  let unusedIds: string[] = [];
  await records.update(leaveStateRecord, state => {
    const nextState = { ...state, ...getChanges(state) };
    const usedIds = listMediaIds(nextState);
    unusedIds = listMediaIds(state).filter(id => !usedIds.includes(id));
    return nextState;
  });
  // A file that cannot be deleted now is deleted at sign-out.
  await Promise.allSettled(unusedIds.map(id => device.mediaStore.remove(id)));
}

export function saveDraft(runtime: Runtime, draft: LeaveDraft): Promise<void> {
  return updateLeaveState(runtime, ({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));
}

export function deleteDraft(runtime: Runtime, draftId: string): Promise<void> {
  return updateLeaveState(runtime, ({ drafts, unconfirmedWrites }) => ({
    drafts: drafts.filter(({ id }) => id !== draftId),
    unconfirmedWrites: unconfirmedWrites.filter(({ day }) => day.draftId !== draftId),
  }));
}
