import type { Contribution } from '@/shared/schedule/contribution';

export const reviewContributions: Contribution[] = [];
