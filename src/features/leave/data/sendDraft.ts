import { AppError, getErrorCode, type ErrorCode, type SchoolDate } from '@nextbell/contract';
import {
  isActiveRequest,
  type LeaveApplication,
  type LeaveRefusal,
} from '@nextbell/contract/leave';
import { accountRecord } from '@/shared/api/account';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { createSerialQueue, type Enqueue } from '@/shared/runtime/serialQueue';
import { getKindLabel, subtractDays, type LeaveDay, type LeaveDraft } from '../model/draft';
import { deleteDraft, leaveStateRecord, saveDraft } from './leaveState';
import { applyForDay, reloadLeaveList, withdrawRequest } from './schoolWrites';

/** Exactly what stands at the school after an attempt. */
export interface SendReport {
  /** Null unless the draft is an edit. */
  original: 'standing' | 'unknown' | 'withdrawn' | null;
  sentDays: LeaveDay[];
  refusals: (LeaveRefusal & { date: SchoolDate })[];
  /** The day whose write may or may not have reached the school. */
  unconfirmedDate: SchoolDate | null;
  /** What ended the attempt early. */
  errorCode: ErrorCode | null;
  /** What is kept as a draft. Null if everything was sent. */
  remainingDraft: LeaveDraft | null;
}

type Progress = Omit<SendReport, 'errorCode' | 'remainingDraft'>;

const getSendQueue = memoizeByKey<Runtime, Enqueue>(createSerialQueue);

async function loadAttachment(
  { device }: Runtime,
  { attachment }: LeaveDraft,
): Promise<LeaveApplication['attachment']> {
  if (!attachment) return null;
  const base64 = await device.mediaStore.get(attachment.mediaId, 'base64');
  if (base64 === null)
    throw new AppError('storage-failed', `Attachment ${attachment.mediaId} is missing`);
  return { base64, mimeType: attachment.mimeType };
}

/** Writes each completed step to `progress`, so that it is accurate when a later step throws. */
async function runSteps(runtime: Runtime, draft: LeaveDraft, progress: Progress): Promise<void> {
  await saveDraft(runtime, draft);
  const content = { reason: draft.reason, attachment: await loadAttachment(runtime, draft) };
  const { requests } = await reloadLeaveList(runtime, draft.days[0]?.date ?? draft.startDate);
  const { sentByRequestId } = runtime.records.get(leaveStateRecord);
  progress.sentDays = requests
    .filter(isActiveRequest)
    .flatMap(({ id }) => sentByRequestId[id] ?? [])
    .filter(({ draftId }) => draftId === draft.id);

  if (draft.replaces) {
    progress.original = 'unknown';
    const result = await withdrawRequest(runtime, draft.replaces);
    progress.original = result.outcome === 'accepted' ? 'withdrawn' : 'standing';
    if (result.outcome === 'refused') {
      progress.refusals.push({ ...result, date: draft.replaces.startDate });
      return;
    }
  }

  const knownIds = requests.map(({ id }) => id);
  const details = {
    draftId: draft.id,
    kindLabel: getKindLabel(draft),
    officialGround: draft.type === 'official' ? draft.officialGround : '',
    attachment: draft.attachment,
  };
  for (const day of subtractDays(draft.days, progress.sentDays)) {
    progress.unconfirmedDate = day.date;
    const result = await applyForDay(runtime, { ...day, ...details }, content, knownIds);
    progress.unconfirmedDate = null;
    // A refusal concerns one day, e.g. today, so the later days are still sent.
    if (result.outcome === 'refused') progress.refusals.push({ ...result, date: day.date });
    else progress.sentDays.push(day);
  }
}

/** Ignores failures, because the report must reach the student. Resending skips the sent days. */
async function storeOutcome(
  runtime: Runtime,
  draftId: string,
  { remainingDraft, sentDays: [firstSentDay] }: SendReport,
): Promise<void> {
  await Promise.allSettled([
    remainingDraft ? saveDraft(runtime, remainingDraft) : deleteDraft(runtime, draftId),
    ...(firstSentDay ? [reloadLeaveList(runtime, firstSentDay.date)] : []),
  ]);
}

async function sendNow(runtime: Runtime, draft: LeaveDraft): Promise<SendReport> {
  const uid = runtime.records.get(accountRecord)?.uid;
  const progress: Progress = {
    original: draft.replaces && 'standing',
    sentDays: [],
    refusals: [],
    unconfirmedDate: null,
  };
  const errorCode = await runSteps(runtime, draft, progress).then(() => null, getErrorCode);
  // Any other error means that the interrupted write was never sent.
  if (errorCode !== 'result-unknown') {
    progress.unconfirmedDate = null;
    if (progress.original === 'unknown') progress.original = 'standing';
  }

  const days = subtractDays(draft.days, progress.sentDays);
  const replaces = progress.original === 'withdrawn' ? null : draft.replaces;
  const remainingDraft = days.length > 0 ? { ...draft, days, replaces } : null;
  const report = { ...progress, errorCode, remainingDraft };
  // After a sign-out the storage may belong to another student.
  if (runtime.records.get(accountRecord)?.uid === uid)
    await storeOutcome(runtime, draft.id, report);
  return report;
}

/** Withdraws the request that `draft` replaces, then applies for each day. Never rejects. */
export function sendDraft(runtime: Runtime, draft: LeaveDraft): Promise<SendReport> {
  return getSendQueue(runtime)(() => sendNow(runtime, draft));
}
