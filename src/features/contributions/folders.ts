import { photoContribution } from '@/features/folders';
import { timerContribution } from '@/features/timer';
import type { Contribution } from '@/shared/schedule/contribution';

export const foldersContributions: Contribution[] = [photoContribution, timerContribution];
