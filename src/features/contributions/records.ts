import { attendanceContribution } from '@/features/attendance';
import { gradesContribution } from '@/features/grades';
import { graduationContribution } from '@/features/graduation';
import { leaveContribution } from '@/features/leave';
import type { Contribution } from '@/shared/schedule/contribution';

export const recordsContributions: Contribution[] = [
  gradesContribution,
  graduationContribution,
  attendanceContribution,
  leaveContribution,
];
