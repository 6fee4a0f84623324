import { noticeItemSource } from '@/features/notices';
import { refreshSchedule } from '@/features/schedule';
import type { Contribution } from '@/shared/schedule/contribution';

export const dailyContributions: Contribution[] = [
  { service: { refresh: refreshSchedule } },
  { datedItems: noticeItemSource },
];
