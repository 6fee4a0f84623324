import { deadlineContribution } from '@/features/deadlines';
import { examContribution } from '@/features/exams';
import { taskContribution } from '@/features/tasks';
import type { Contribution } from '@/shared/schedule/contribution';
import { syncService } from '@/shared/sync/syncService';

export const studyContributions: Contribution[] = [
  { service: syncService },
  taskContribution,
  examContribution,
  deadlineContribution,
];
