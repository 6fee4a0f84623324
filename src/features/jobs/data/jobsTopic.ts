import { listJobsCall } from '@nextbell/contract/boards';
import { defineTopic } from '@/features/boards';

export const jobsTopic = defineTopic('jobs', listJobsCall, { hasReminders: true });
