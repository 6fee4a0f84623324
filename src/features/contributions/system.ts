import type { Contribution } from '@/shared/schedule/contribution';

export const systemContributions: Contribution[] = [];
