import * as z from 'zod/mini';
import { defineCall } from './call';
import { PERIOD_COUNT, periodSchema } from './course';
import { schoolDateSchema } from './schoolTime';

/** The school states "3 MB"; the decimal reading is the smaller one. */
export const MAX_ATTACHMENT_BYTES = 3_000_000;
export const MAX_REASON_LENGTH = 500;
const MAX_OPTION_LENGTH = 200;

export const LEAVE_TYPES = ['sick', 'personal', 'official', 'other'] as const;
export const leaveTypeSchema = z.enum(LEAVE_TYPES);
export type LeaveType = z.infer<typeof leaveTypeSchema>;

/** The school's word for each type. `other` stands for any further kind on the school's form. */
export const KIND_LABEL_BY_TYPE = { sick: '病假', personal: '事假', official: '公假' } as const;

export function getLeaveType(kindLabel: string): LeaveType {
  return (
    LEAVE_TYPES.find(type => type !== 'other' && KIND_LABEL_BY_TYPE[type] === kindLabel) ?? 'other'
  );
}

const approvalStepSchema = z.object({
  approver: z.enum(['teacher', 'office']),
  state: z.enum(['waiting', 'approved', 'rejected', 'unknown']),
  /** The school's word for `state`. */
  stateLabel: z.string(),
  note: z.string(),
});
export type ApprovalStep = z.infer<typeof approvalStepSchema>;

/** A row of the school's list, which states neither the kind of leave nor its periods. */
const leaveRequestSchema = z.object({
  id: z.string(),
  reason: z.string(),
  appliedDate: z.nullable(schoolDateSchema),
  startDate: schoolDateSchema,
  endDate: schoolDateSchema,
  status: z.enum(['submitted', 'approved', 'rejected', 'withdrawn']),
  steps: z.array(approvalStepSchema),
  canWithdraw: z.boolean(),
});
export type LeaveRequest = z.infer<typeof leaveRequestSchema>;

export function isActiveRequest({ status }: LeaveRequest): boolean {
  return status === 'submitted' || status === 'approved';
}

/** The request for `date` that appeared after `knownIds` were listed. */
export function findNewRequest(
  requests: LeaveRequest[],
  date: string,
  knownIds: string[],
): LeaveRequest | undefined {
  return requests.find(({ id, startDate }) => startDate === date && !knownIds.includes(id));
}

const dateRangeSchema = z.object({ startDate: schoolDateSchema, endDate: schoolDateSchema });

const leaveListSchema = z.object({
  /** False if the school takes leave on a separate site. */
  isInMenu: z.boolean(),
  requests: z.array(leaveRequestSchema),
  skippedRowCount: z.int(),
});
export type LeaveList = z.infer<typeof leaveListSchema>;

export const listLeaveCall = defineCall({
  name: 'listLeave',
  endpoint: 'personal',
  input: dateRangeSchema,
  output: leaveListSchema,
});

export const getLeaveOptionsCall = defineCall({
  name: 'getLeaveOptions',
  endpoint: 'personal',
  input: z.object({ date: schoolDateSchema }),
  output: z.object({ kindLabels: z.array(z.string()), officialGrounds: z.array(z.string()) }),
});

export const leaveReasonSchema = z
  .string()
  .check(z.trim(), z.minLength(1, 'required'), z.maxLength(MAX_REASON_LENGTH, 'tooLong'));

export const attachmentTypeSchema = z.enum(['image/jpeg', 'application/pdf']);

const leaveApplicationSchema = z.object({
  date: schoolDateSchema,
  periods: z.array(periodSchema).check(z.minLength(1), z.maxLength(PERIOD_COUNT)),
  kindLabel: z.string().check(z.minLength(1), z.maxLength(MAX_OPTION_LENGTH)),
  /** One of `officialGrounds` for official leave, else empty. */
  officialGround: z.string().check(z.maxLength(MAX_OPTION_LENGTH)),
  reason: leaveReasonSchema,
  attachment: z.nullable(
    z.object({
      mimeType: attachmentTypeSchema,
      base64: z.string().check(z.maxLength((MAX_ATTACHMENT_BYTES / 3) * 4)),
    }),
  ),
});
export type LeaveApplication = z.infer<typeof leaveApplicationSchema>;

const leaveResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('accepted'), requestId: z.string() }),
  z.object({
    outcome: z.literal('refused'),
    cause: z.enum(['school', 'periodUnavailable', 'kindUnavailable', 'notWithdrawable']),
    /** The school's own words, if it gave any. */
    message: z.string(),
  }),
]);
export type LeaveResult = z.infer<typeof leaveResultSchema>;
export type LeaveRefusal = Extract<LeaveResult, { outcome: 'refused' }>;

/** The school takes one day per request. */
export const applyForLeaveCall = defineCall({
  name: 'applyForLeave',
  endpoint: 'personal',
  isWrite: true,
  input: leaveApplicationSchema,
  output: leaveResultSchema,
});

export const withdrawLeaveCall = defineCall({
  name: 'withdrawLeave',
  endpoint: 'personal',
  isWrite: true,
  input: z.extend(dateRangeSchema, { id: z.string().check(z.maxLength(MAX_OPTION_LENGTH)) }),
  output: leaveResultSchema,
});
