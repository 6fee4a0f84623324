import { combineItemSources } from '@/shared/schedule/itemSource';
import { campusLifeContributions } from './campusLife';
import { dailyContributions } from './daily';
import { foldersContributions } from './folders';
import { libraryContributions } from './library';
import { personalContributions } from './personal';
import { placesContributions } from './places';
import { planningContributions } from './planning';
import { recordsContributions } from './records';
import { reviewContributions } from './review';
import { studyContributions } from './study';
import { systemContributions } from './system';
import { timetableContributions } from './timetable';

const contributions = [
  ...dailyContributions,
  ...timetableContributions,
  ...studyContributions,
  ...foldersContributions,
  ...recordsContributions,
  ...planningContributions,
  ...libraryContributions,
  ...placesContributions,
  ...campusLifeContributions,
  ...systemContributions,
  ...reviewContributions,
  ...personalContributions,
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
