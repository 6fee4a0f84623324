import type { CampusData, CampusId, LocalizedText } from '@nextbell/contract';
import { campusLayouts, type Footprint } from '@nextbell/contract/campus/layouts';
import { parseRoom } from '@nextbell/contract/campus/room';
import { t } from 'i18next';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import type { DestinationParams } from '@/shared/navigation/destination';
import type { Venue } from '@/shared/schedule/travel';
import { getCenterPosition, listFootprints } from './geometry';
import type { RouteEndpoint } from './route';

const FLOOR_PARAM_PATTERN = /^(-[1-9]|[1-9]\d?)$/;
const MAX_ROOM_PARAM_LENGTH = 100;

/** A building or sports ground, and optionally a floor and a room in it. */
export interface MapTarget extends RouteEndpoint {
  campusId: CampusId;
  footprintId: string;
  /** The name of the building or ground. */
  name: LocalizedText;
  roomLabel: string | null;
}

export function createTarget(
  campusData: CampusData,
  campusId: CampusId,
  footprint: Footprint,
): MapTarget {
  const building = campusData.campuses[campusId].buildings.find(({ id }) => id === footprint.id);
  return {
    campusId,
    footprintId: footprint.id,
    name: building?.name ?? footprint.name,
    position: building?.position ?? getCenterPosition(campusLayouts[campusId], footprint),
    roomLabel: null,
    floor: null,
  };
}

export function listTargets(campusData: CampusData, campusId: CampusId): MapTarget[] {
  return listFootprints(campusLayouts[campusId]).map(footprint =>
    createTarget(campusData, campusId, footprint),
  );
}

/** Null for a venue that is undecided, off campus or in an unknown building. */
export function findVenueTarget(
  campusData: CampusData,
  { campusId, rooms: [room] }: Venue,
): MapTarget | null {
  if (!room) return null;
  const { buildings, grounds } = campusLayouts[campusId];
  const wholeFootprint = [...buildings, ...grounds].find(({ name }) => name.zh === room.label);
  if (wholeFootprint) return createTarget(campusData, campusId, wholeFootprint);
  const building = buildings.find(({ id }) => id === room.buildingCode);
  if (!building) return null;
  return {
    ...createTarget(campusData, campusId, building),
    roomLabel: room.label || null,
    floor: room.floor,
  };
}

/** Reads `building`, `room` and `floor`. A room code alone implies the other two. */
export function findLinkedTarget(
  campusData: CampusData,
  campusId: CampusId,
  params: DestinationParams,
): MapTarget | null {
  const room = parseRoom(params.room?.slice(0, MAX_ROOM_PARAM_LENGTH) ?? '', campusId);
  const linkedRoom = {
    campusId,
    label: room?.label ?? '',
    buildingCode: params.building ? params.building.toUpperCase() : (room?.buildingCode ?? null),
    floor: FLOOR_PARAM_PATTERN.test(params.floor ?? '')
      ? Number(params.floor)
      : (room?.floor ?? null),
  };
  return findVenueTarget(campusData, { campusId, rooms: [linkedRoom] });
}

export function formatFloor(floor: number): string {
  return t(floor > 0 ? 'format.floor' : 'format.basement', { floor: Math.abs(floor) });
}

/** `Gongcheng Building · 3F`. */
export function formatTargetLocation({ name, floor }: MapTarget): string {
  return joinDetails(localizeText(name), floor !== null && formatFloor(floor));
}
