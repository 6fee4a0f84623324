import { examItemSource } from '@/features/exams';
import type { Contribution } from '@/shared/schedule/contribution';

export const studyContributions: Contribution[] = [{ datedItems: examItemSource }];
