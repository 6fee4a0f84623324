export { TimetableStatus } from '@/features/schedule';
