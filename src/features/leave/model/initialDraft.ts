import {
  addDays,
  isDateInRange,
  schoolDateSchema,
  toInstant,
  toSchoolDate,
  type DateRange,
  type Instant,
} from '@nextbell/contract';
import { getLeaveType } from '@nextbell/contract/leave';
import { sortBy } from '@/shared/collections';
import type { DestinationParams } from '@/shared/navigation/destination';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { findNextMeeting } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { fillDays } from './classPeriods';
import { createDraft, isRangeTooLong, leaveDaySchema, type LeaveDraft } from './draft';
import type { DetailedRequest } from './requests';

/** Keeps its identity, because meetings are cached per schedule. */
const omitOwnEntries = memoizeByKey((schedule: Schedule): Schedule => ({
  ...schedule,
  ownEntries: [],
}));

/** Covers today's remaining periods, including the one in progress. */
export function createSickDraft(schedule: Schedule, now: Instant, reason: string): LeaveDraft {
  const range = { startDate: toSchoolDate(now), endDate: toSchoolDate(now) };
  return createDraft({ ...range, type: 'sick', reason, days: fillDays(schedule, range, now) });
}

/** Uses `date` and `periods` if they are valid, else the next day with classes and all its periods. */
export function createLinkedDraft(
  schedule: Schedule,
  now: Instant,
  params: DestinationParams,
): LeaveDraft {
  const tomorrow = addDays(toSchoolDate(now), 1);
  const date =
    schoolDateSchema.safeParse(params.date).data ??
    findNextMeeting(omitOwnEntries(schedule), toInstant(tomorrow))?.date ??
    tomorrow;
  const range = { startDate: date, endDate: date };
  const periods = params.periods && [...new Set(params.periods.split(',').map(Number))];
  const day = leaveDaySchema.safeParse({ date, periods }).data;
  return createDraft({ ...range, days: day ? [day] : fillDays(schedule, range) });
}

export function createEditDraft(schedule: Schedule, request: DetailedRequest): LeaveDraft {
  const { id, startDate, endDate, reason, kindLabel, days, sentDay } = request;
  const type = kindLabel ? getLeaveType(kindLabel) : 'personal';
  return createDraft({
    startDate,
    endDate,
    type,
    reason,
    otherKindLabel: type === 'other' ? kindLabel : '',
    officialGround: sentDay?.officialGround ?? '',
    attachment: sentDay?.attachment ?? null,
    days: days.length > 0 ? days : fillDays(schedule, request),
    replaces: { id, startDate, endDate },
  });
}

/** Keeps the student's choice on the days that stay in range, and fills the new days. */
export function changeRange(schedule: Schedule, draft: LeaveDraft, range: DateRange): LeaveDraft {
  if (isRangeTooLong(draft) || isRangeTooLong(range))
    return { ...draft, ...range, days: fillDays(schedule, range) };

  const keptDays = draft.days.filter(({ date }) => isDateInRange(date, range));
  const newDays = fillDays(schedule, range).filter(({ date }) => !isDateInRange(date, draft));
  const days = sortBy([...keptDays, ...newDays], ({ date }) => Date.parse(date));
  return { ...draft, ...range, days };
}
