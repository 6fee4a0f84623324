import type { SchoolDate } from '@nextbell/contract';
import { defineStateSlice } from '../state';

/** The columns of the roll and of the leave form. The first two are not teaching periods. */
export const GRID_LABELS = '朝會 自 1 2 3 4 5 6 7 8 9 10 A B C D'.split(' ');

export function getColumnPeriod(columnIndex: number): number {
  return columnIndex - 1;
}

export interface LeaveSlip {
  id: string;
  studentId: string;
  appliedDate: SchoolDate;
  date: SchoolDate;
  periods: number[];
  kindLabel: string;
  reason: string;
  stage: 'submitted' | 'teacherApproved' | 'approved' | 'rejected' | 'withdrawn';
  note?: string;
  attachment?: { type: string; size: number };
}

// prettier-ignore
export const getLeaveSlips = defineStateSlice((): LeaveSlip[] => [
  { id: 'L0001', studentId: 'U00000001', appliedDate: '2026-03-16', date: '2026-03-17', periods: [2, 3, 4], kindLabel: '病假', reason: '牙科手術', stage: 'approved' },
  { id: 'L0002', studentId: 'U00000001', appliedDate: '2026-09-20', date: '2026-09-21', periods: [2, 3, 4, 7, 8], kindLabel: '病假', reason: '感冒發燒', stage: 'approved' },
  { id: 'L0003', studentId: 'U00000001', appliedDate: '2026-09-29', date: '2026-10-01', periods: [3, 4], kindLabel: '公假', reason: '程式競賽', stage: 'approved' },
  { id: 'L0004', studentId: 'U00000001', appliedDate: '2026-10-06', date: '2026-10-07', periods: [6, 7, 8], kindLabel: '事假', reason: '搬家', stage: 'rejected', note: '請檢附證明' },
  { id: 'L0005', studentId: 'U00000001', appliedDate: '2026-10-19', date: '2026-12-10', periods: [3, 4], kindLabel: '事假', reason: '參加姊姊的婚禮', stage: 'teacherApproved' },
]);
