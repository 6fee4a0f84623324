import { listNewsCall } from '@nextbell/contract/boards';
import { defineTopic } from '@/features/boards';

export const newsTopic = defineTopic('news', listNewsCall);
