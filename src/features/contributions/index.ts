import { attendanceContribution } from '@/features/attendance';
import { classmatesContribution } from '@/features/classmates';
import { deadlineContribution } from '@/features/deadlines';
import { enrolmentContribution } from '@/features/enrolment';
import { examContribution } from '@/features/exams';
import { photoContribution } from '@/features/folders';
import { foodContribution } from '@/features/food';
import { gradesContribution } from '@/features/grades';
import { graduationContribution } from '@/features/graduation';
import { leaveContribution } from '@/features/leave';
import { libraryContribution } from '@/features/library';
import { noticeItemSource } from '@/features/notices';
import { roomsContribution } from '@/features/rooms';
import { scheduleLocalDataSource, scheduleService } from '@/features/schedule';
import { servicesContribution } from '@/features/services';
import { taskContribution } from '@/features/tasks';
import { timerContribution } from '@/features/timer';
import { timetableService } from '@/features/timetable';
import { translationService } from '@/features/translation';
import { handoffService, timelineService } from '@/features/widgets';
import type { Contribution } from '@/shared/schedule/contribution';
import { combineItemSources } from '@/shared/schedule/itemSource';
import { syncService } from '@/shared/sync/syncService';
import { campusLifeContributions } from './campusLife';

const contributions: Contribution[] = [
  { service: scheduleService },
  { datedItems: noticeItemSource },
  { service: timetableService, localData: scheduleLocalDataSource },
  { service: syncService },
  taskContribution,
  examContribution,
  deadlineContribution,
  photoContribution,
  timerContribution,
  gradesContribution,
  graduationContribution,
  attendanceContribution,
  leaveContribution,
  enrolmentContribution,
  classmatesContribution,
  libraryContribution,
  roomsContribution,
  foodContribution,
  servicesContribution,
  ...campusLifeContributions,
  { service: timelineService },
  { service: handoffService },
  { service: translationService },
];

export const datedItemSource = combineItemSources(
  contributions.flatMap(item => item.datedItems ?? []),
);
export const reminderPauseSource = combineItemSources(
  contributions.flatMap(item => item.reminderPauses ?? []),
);
export const localDataSource = combineItemSources(
  contributions.flatMap(item => item.localData ?? []),
);
export const reminderGroups = contributions.flatMap(item => item.reminders ?? []);
export const reminderSource = combineItemSources(reminderGroups.map(group => group.source));
export const featureServices = contributions.flatMap(item => item.service ?? []);
