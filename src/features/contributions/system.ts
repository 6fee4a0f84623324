import { handoffService, timelineService } from '@/features/widgets';
import type { Contribution } from '@/shared/schedule/contribution';

export const systemContributions: Contribution[] = [
  { service: timelineService },
  { service: handoffService },
];
