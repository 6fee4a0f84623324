import type { Contribution } from '@/shared/schedule/contribution';

export const recordsContributions: Contribution[] = [];
