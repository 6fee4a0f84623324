import { foodContribution } from '@/features/food';
import { servicesContribution } from '@/features/services';
import type { Contribution } from '@/shared/schedule/contribution';

export const placesContributions: Contribution[] = [foodContribution, servicesContribution];
