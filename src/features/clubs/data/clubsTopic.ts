import { listClubsCall } from '@nextbell/contract/boards';
import { defineTopic } from '@/features/boards';

export const clubsTopic = defineTopic('clubs', listClubsCall);
