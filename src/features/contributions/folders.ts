import { timerContribution } from '@/features/timer';
import type { Contribution } from '@/shared/schedule/contribution';

export const foldersContributions: Contribution[] = [timerContribution];
