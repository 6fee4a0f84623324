import { translationService } from '@/features/translation';
import type { Contribution } from '@/shared/schedule/contribution';

export const reviewContributions: Contribution[] = [{ service: translationService }];
