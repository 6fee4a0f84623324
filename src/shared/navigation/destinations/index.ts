import { sortBy } from '@/shared/collections';
import { campusLifeDestinations } from './campusLife';
import { dailyDestinations } from './daily';
import { foldersDestinations } from './folders';
import { libraryDestinations } from './library';
import { personalDestinations } from './personal';
import { placesDestinations } from './places';
import { planningDestinations } from './planning';
import { recordsDestinations } from './records';
import { reviewDestinations } from './review';
import { studyDestinations } from './study';
import { systemDestinations } from './system';
import { timetableDestinations } from './timetable';

export const destinations = {
  ...dailyDestinations,
  ...timetableDestinations,
  ...studyDestinations,
  ...foldersDestinations,
  ...recordsDestinations,
  ...planningDestinations,
  ...libraryDestinations,
  ...placesDestinations,
  ...campusLifeDestinations,
  ...systemDestinations,
  ...reviewDestinations,
  ...personalDestinations,
};

export type DestinationId = keyof typeof destinations;
export const DESTINATION_IDS = Object.keys(destinations) as DestinationId[];

export function isTab(id: DestinationId): boolean {
  return destinations[id].tab !== undefined;
}

export const TABS_ROUTE = 'tabs';
export const TAB_IDS = sortBy(
  DESTINATION_IDS.filter(isTab),
  id => destinations[id].tab?.index ?? 0,
);
export const STACK_IDS = DESTINATION_IDS.filter(id => !isTab(id));
