import type { Contribution } from '@/shared/schedule/contribution';

export const personalContributions: Contribution[] = [];
