import {
  countDaysBetween,
  periodSchema,
  schoolDateSchema,
  type DateRange,
} from '@nextbell/contract';
import {
  attachmentTypeSchema,
  KIND_LABEL_BY_TYPE,
  leaveReasonSchema,
  leaveTypeSchema,
} from '@nextbell/contract/leave';
import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod/mini';

export const MAX_LEAVE_DAYS = 62;

export const leaveDaySchema = z.object({ date: schoolDateSchema, periods: z.array(periodSchema) });
export type LeaveDay = z.infer<typeof leaveDaySchema>;

export const attachmentSchema = z.object({
  mediaId: z.string(),
  mimeType: attachmentTypeSchema,
  /** Empty for a photo. */
  name: z.string(),
  byteCount: z.int(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

const dateRangeShape = { startDate: schoolDateSchema, endDate: schoolDateSchema };

export const leaveDraftSchema = z.object({
  ...dateRangeShape,
  id: z.string(),
  type: leaveTypeSchema,
  /** The school's word for the kind of leave, if `type` is `other`. */
  otherKindLabel: z.string(),
  officialGround: z.string(),
  /** Only days with at least one period, in date order. */
  days: z.array(leaveDaySchema),
  reason: z.string(),
  attachment: z.nullable(attachmentSchema),
  /** The request to withdraw first, if this draft is an edit. */
  replaces: z.nullable(z.object({ ...dateRangeShape, id: z.string() })),
});
export type LeaveDraft = z.infer<typeof leaveDraftSchema>;

export function createDraft(fields: DateRange & Partial<LeaveDraft>): LeaveDraft {
  return {
    id: nanoid(),
    type: 'personal',
    otherKindLabel: '',
    officialGround: '',
    days: [],
    reason: '',
    attachment: null,
    replaces: null,
    ...fields,
  };
}

export function getKindLabel({ type, otherKindLabel }: LeaveDraft): string {
  return type === 'other' ? otherKindLabel : KIND_LABEL_BY_TYPE[type];
}

/** Replaces one day's periods. */
export function setDay(days: LeaveDay[], day: LeaveDay): LeaveDay[] {
  return [...days.filter(({ date }) => date !== day.date), day]
    .filter(({ periods }) => periods.length > 0)
    .sort((first, second) => first.date.localeCompare(second.date));
}

export function subtractDays(days: LeaveDay[], removedDays: LeaveDay[]): LeaveDay[] {
  const isRemoved = (date: string, period: number): boolean =>
    removedDays.some(day => day.date === date && day.periods.includes(period));
  return days
    .map(({ date, periods }) => ({
      date,
      periods: periods.filter(period => !isRemoved(date, period)),
    }))
    .filter(({ periods }) => periods.length > 0);
}

export function isRangeTooLong({ startDate, endDate }: DateRange): boolean {
  return countDaysBetween(startDate, endDate) >= MAX_LEAVE_DAYS;
}

export type DraftError =
  | 'noKind'
  | 'noGround'
  | 'noPeriods'
  | 'noReason'
  | 'reasonTooLong'
  | 'reasonHasLink'
  | 'noAttachment';

/**
 * Checks what the school is known to refuse, so that an edit does not withdraw its original first.
 * The leave site's rules are unknown, so a handover needs only periods and a reason.
 */
export function validateDraft(draft: LeaveDraft, { isHandover = false } = {}): DraftError[] {
  const { type, days, reason } = draft;
  const errors: DraftError[] = [];
  if (days.length === 0) errors.push('noPeriods');
  if (!leaveReasonSchema.safeParse(reason).success)
    errors.push(reason.trim() ? 'reasonTooLong' : 'noReason');
  if (isHandover) return errors;

  if (/http/i.test(reason)) errors.push('reasonHasLink');
  if (getKindLabel(draft) === '') errors.push('noKind');
  if (type === 'official' && draft.officialGround === '') errors.push('noGround');
  if (type === 'official' && !draft.attachment) errors.push('noAttachment');
  return errors;
}
