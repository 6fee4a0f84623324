import { classmatesContribution } from '@/features/classmates';
import { enrolmentContribution } from '@/features/enrolment';
import type { Contribution } from '@/shared/schedule/contribution';

export const planningContributions: Contribution[] = [
  enrolmentContribution,
  classmatesContribution,
];
