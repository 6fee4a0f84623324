import type { Contribution } from '@/shared/schedule/contribution';

export const planningContributions: Contribution[] = [];
