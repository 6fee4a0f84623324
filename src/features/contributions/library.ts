import { libraryContribution } from '@/features/library';
import { roomsContribution } from '@/features/rooms';
import type { Contribution } from '@/shared/schedule/contribution';

export const libraryContributions: Contribution[] = [libraryContribution, roomsContribution];
