import {
  toClockTime,
  toSchoolDate,
  type CampusData,
  type CampusId,
  type Instant,
  type Position,
} from '@nextbell/contract';
import { uniqBy } from 'es-toolkit/array';
import { t } from 'i18next';
import type { EventVenue } from '@/features/events';
import type { FreeRoom } from '@/features/free-rooms';
import type { IconName } from '@/shared/design-system/Icon';
import type { Tone } from '@/shared/design-system/tokens';
import { formatInterval, joinDetails, localizeText } from '@/shared/i18n/format';
import type { DestinationLink } from '@/shared/navigation/link';
import { getDistanceMeters } from '@/shared/schedule/travel';
import { listOfficeEntries } from './entries';
import { formatDistance } from './formatDistance';
import { findVenueTarget, formatTargetLocation, type MapTarget } from './target';

export const LAYERS = ['buildings', 'freeRooms', 'events', 'offices', 'transit'] as const;
export type Layer = (typeof LAYERS)[number];

export interface LayerItem {
  id: string;
  title: string;
  /** `title` has the school's own words, which may be machine-translated. */
  isTranslatable?: boolean;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  /** Null for a stop, and for a venue that is not on the map. */
  target: MapTarget | null;
  stopPosition?: Position;
  /** Opened for an item without a `target`. */
  link?: DestinationLink;
}

export function listFreeRoomItems(campusData: CampusData, freeRooms: FreeRoom[]): LayerItem[] {
  return freeRooms.map(({ id, campusId, room, freeUntil }) => {
    const target = findVenueTarget(campusData, { campusId, rooms: [room] });
    const availability =
      freeUntil === null
        ? t('lookups.freeRooms.restOfDay')
        : t('lookups.freeRooms.until', { time: toClockTime(freeUntil) });
    return {
      id,
      title: room.label,
      subtitle: joinDetails(availability, target && formatTargetLocation(target)),
      icon: 'easel-outline',
      tone: 'purple',
      target,
      link: { id: 'freeRooms', params: { campus: campusId } },
    };
  });
}

/** Omits events that have ended. */
export function listEventItems(
  campusData: CampusData,
  venues: EventVenue[],
  now: Instant,
): LayerItem[] {
  return venues
    .filter(({ session }) => session.end > now)
    .map(({ id, title, session, campusId, room }) => ({
      id: `${id}/${session.start}`,
      title,
      isTranslatable: true,
      subtitle: joinDetails(formatInterval(session, toSchoolDate(now)), room.label),
      icon: 'ticket-outline',
      tone: 'pink',
      target: findVenueTarget(campusData, { campusId, rooms: [room] }),
      link: { id: 'event', params: { id } },
    }));
}

export function listOfficeItems(campusData: CampusData, campusId: CampusId): LayerItem[] {
  return listOfficeEntries(campusData)
    .filter(({ target }) => target.campusId === campusId)
    .map(({ id, name, target }) => ({
      id,
      title: localizeText(name),
      subtitle: joinDetails(formatTargetLocation(target), target.roomLabel),
      icon: 'briefcase-outline',
      tone: 'teal',
      target,
    }));
}

export function listStopItems(campusData: CampusData, campusId: CampusId): LayerItem[] {
  const campus = campusData.campuses[campusId];
  const groups = [
    { mode: 'metro', icon: 'subway-outline', tone: 'purple', stops: campus.metroStations },
    { mode: 'bus', icon: 'bus-outline', tone: 'blue', stops: campus.busPoles },
    { mode: 'bike', icon: 'bicycle-outline', tone: 'orange', stops: campus.bikeStations },
  ] as const;
  return groups.flatMap(({ mode, icon, tone, stops }) =>
    uniqBy(stops, ({ name }) => name.zh).map(({ id, name, position }) => ({
      id: `${mode}/${id}`,
      title: localizeText(name),
      subtitle: joinDetails(
        t(`transit.mode.${mode}`),
        formatDistance(getDistanceMeters(campus.position, position)),
      ),
      icon,
      tone,
      target: null,
      stopPosition: position,
      link: { id: 'transit', params: { campus: campusId, mode } },
    })),
  );
}
