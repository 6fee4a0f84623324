import { toSchoolDate, type CampusId, type Instant } from '@nextbell/contract';
import { uniqBy } from 'es-toolkit/array';
import { t } from 'i18next';
import { sortBy } from '@/shared/collections';
import { localizeText } from '@/shared/i18n/format';
import { listActiveMeetingsOn } from '@/shared/schedule/meetings';
import { getDistanceMeters } from '@/shared/schedule/travel';
import type { Schedule } from '@/shared/schedule/types';
import type { RouteEndpoint } from './route';
import { findVenueTarget, listTargets, type MapTarget } from './target';

export interface Origin extends RouteEndpoint {
  id: string;
  label: string;
}

/** The room of today's latest class that has started, unless it is `target` or on another campus. */
function listClassOrigins(schedule: Schedule, target: MapTarget, now: Instant): Origin[] {
  const meeting = listActiveMeetingsOn(schedule, toSchoolDate(now))
    .filter(({ start }) => start <= now)
    .at(-1);
  const classroom = meeting && findVenueTarget(schedule.campusData, meeting);
  if (classroom?.campusId !== target.campusId) return [];
  if (classroom.footprintId === target.footprintId && classroom.roomLabel === target.roomLabel)
    return [];
  const room = classroom.roomLabel ?? localizeText(classroom.name);
  return [{ ...classroom, id: 'class', label: t('map.origin.class', { room }) }];
}

function listStopOrigins({ campusData }: Schedule, campusId: CampusId): Origin[] {
  const { busPoles, metroStations } = campusData.campuses[campusId];
  return [
    ...busPoles.map(stop => ({ stop, mode: 'bus' as const })),
    ...metroStations.map(stop => ({ stop, mode: 'metro' as const })),
  ].map(({ stop: { id, name, position }, mode }) => ({
    id: `${mode}/${id}`,
    label: t(`map.origin.${mode}`, { name: localizeText(name) }),
    position,
    footprintId: null,
    floor: null,
  }));
}

/** The likeliest origin comes first: the latest class, or else the stop nearest to `target`. */
export function listOrigins(schedule: Schedule, target: MapTarget, now: Instant): Origin[] {
  const stops = sortBy(listStopOrigins(schedule, target.campusId), ({ position }) =>
    getDistanceMeters(position, target.position),
  );
  const footprints = listTargets(schedule.campusData, target.campusId)
    .filter(({ footprintId }) => footprintId !== target.footprintId)
    .map(origin => ({
      ...origin,
      id: `${origin.campusId}/${origin.footprintId}`,
      label: localizeText(origin.name),
    }));
  return [
    ...listClassOrigins(schedule, target, now),
    ...uniqBy(stops, ({ label }) => label),
    ...footprints,
  ];
}
