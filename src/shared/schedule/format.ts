import type { CampusData, CampusId, Room } from '@nextbell/contract';
import { t } from 'i18next';
import { joinDetails, localizeText } from '../i18n/format';
import { sumCredits } from './credits';
import { findBuilding, type Venue } from './travel';
import type { Schedule, ScheduledCourse } from './types';

export interface CourseNames extends Pick<ScheduledCourse, 'name' | 'nameEn'> {
  /** A machine translation of `name`, for display only. */
  nameTranslated?: string;
}

/** The school's own English name takes precedence over a machine translation. */
export function formatCourseName({ name, nameEn, nameTranslated }: CourseNames): string {
  return localizeText({ zh: name, en: nameEn ?? nameTranslated ?? null });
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

/** `Period 3` or `Periods 3–4`. */
export function formatPeriods(slot: { periodStart: number; periodEnd: number }): string {
  const { periodStart: start, periodEnd: end } = slot;
  return t(start === end ? 'schedule.period' : 'schedule.periodRange', { start, end });
}

/** `9 courses · 18 credits`. */
export function formatCourseLoad(courses: readonly { credits: number }[]): string {
  const totalCredits = sumCredits(courses);
  return joinDetails(
    t('schedule.courseCount', { count: courses.length }),
    t('schedule.credits', { count: totalCredits }),
  );
}

/** `G312 · 3F`, with the campus if it is not the student's usual one. */
export function formatVenue(
  schedule: Schedule,
  {
    campusId,
    rooms,
    course,
  }: Venue & { course?: Pick<ScheduledCourse, 'id' | 'isOwnEntry'> | null },
): string {
  if (course?.isOwnEntry && rooms.length === 0) return t('schedule.ownEntry.label');
  const campusName = localizeText(schedule.campusData.campuses[campusId].name);
  return joinDetails(
    campusId !== schedule.homeCampusId && campusName,
    formatRoomLabels(rooms),
    formatFloors(rooms),
  );
}
