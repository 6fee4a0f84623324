import { toSchoolDate, type SchoolDate } from '@nextbell/contract';
import { defineStateSlice, getNow, type SchoolState } from '../state';

export type GradeStage = 'early' | 'midterm' | 'survey' | 'final';

/** Set through `POST /control/records`. */
export interface RecordsConfig {
  /** How far grading of term 115-1 has come. Null follows the mock's clock. */
  gradeStage: GradeStage | null;
  refusesSameDayLeave: boolean;
  /** Consumed by leave writes, one item each. */
  writeFaults: WriteFault[];
}

export type WriteFault =
  'none' | 'refuse' | 'hang-after-write' | 'expire-before-write' | 'expire-after-write';

export const getRecordsConfig = defineStateSlice((): RecordsConfig => ({
  gradeStage: null,
  refusesSameDayLeave: false,
  writeFaults: [],
}));

export function getToday(state: SchoolState): SchoolDate {
  return toSchoolDate(getNow(state));
}

/** `2026-10-20` becomes `1151020`, or `115/10/20` with a separator. */
export function toRocDate(date: SchoolDate, separator = ''): string {
  const [year, month, day] = date.split('-');
  return [Number(year) - 1911, month, day].join(separator);
}

export function fromRocDate(text = ''): SchoolDate {
  return `${Number(text.slice(0, 3)) + 1911}-${text.slice(3, 5)}-${text.slice(5, 7)}`;
}
