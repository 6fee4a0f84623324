import { scheduleLocalDataSource } from '@/features/schedule';
import { timetableService } from '@/features/timetable';
import type { Contribution } from '@/shared/schedule/contribution';

export const timetableContributions: Contribution[] = [
  { service: timetableService, localData: scheduleLocalDataSource },
];
