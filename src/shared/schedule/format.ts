import type { CampusData, CampusId, Room } from '@nextbell/contract';
import { t } from 'i18next';
import { joinDetails, localizeText } from '../i18n/format';
import { findBuilding, type Venue } from './travel';
import type { Schedule, ScheduledCourse } from './types';

export function formatCourseName({
  name,
  nameEn,
}: Pick<ScheduledCourse, 'name' | 'nameEn'>): string {
  return localizeText({ zh: name, en: nameEn });
}

export function formatCampusName(campusData: CampusData, campusId: CampusId): string {
  return t('common.campusName', { name: localizeText(campusData.campuses[campusId].name) });
}

export function formatBuildingName(campusData: CampusData, venue: Venue): string | undefined {
  const building = findBuilding(campusData, venue);
  return building && localizeText(building.name);
}

export function formatRoomLabels(rooms: Room[]): string {
  return rooms.map(room => room.label).join(' / ') || t('format.roomUndecided');
}

/** Empty if no floor is known. */
export function formatFloors(rooms: Room[]): string {
  const floors = new Set(rooms.flatMap(room => room.floor ?? []));
  return [...floors]
    .map(floor => t(floor > 0 ? 'format.floor' : 'format.basement', { floor: Math.abs(floor) }))
    .join(' / ');
}

/** `G312 · 3F`, with the campus if it is not the student's usual one. */
export function formatVenue(schedule: Schedule, { campusId, rooms }: Venue): string {
  const campusName = localizeText(schedule.campusData.campuses[campusId].name);
  return joinDetails(
    campusId !== schedule.homeCampusId && campusName,
    formatRoomLabels(rooms),
    formatFloors(rooms),
  );
}
