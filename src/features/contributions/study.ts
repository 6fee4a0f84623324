import { examItemSource } from '@/features/exams';
import type { Contribution } from '@/shared/schedule/contribution';
import { syncService } from '@/shared/sync/syncService';

export const studyContributions: Contribution[] = [
  { service: syncService },
  { datedItems: examItemSource },
];
