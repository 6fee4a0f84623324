import type { Contribution } from '@/shared/schedule/contribution';

export const placesContributions: Contribution[] = [];
