import type { CampusData, CampusId, Landmark, Position, Room } from '@nextbell/contract';

const METERS_PER_DEGREE = 111_195;
/** Straight-line pace: 80 m/min along streets that are about 15% longer. */
const WALKING_METERS_PER_MINUTE = 70;
const MINUTES_PER_FLOOR = 0.25;
/** Walking to and from stops, and waiting. */
const TRANSIT_OVERHEAD_MINUTES = 15;
const TRANSIT_METERS_PER_MINUTE = 320;

export interface Venue {
  campusId: CampusId;
  rooms: Room[];
}

/** An equirectangular approximation, which is exact enough within one region. */
export function getDistanceMeters(from: Position, to: Position): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale) * METERS_PER_DEGREE;
}

export function findBuilding(
  campusData: CampusData,
  { campusId, rooms }: Venue,
): Landmark | undefined {
  return campusData.campuses[campusId].buildings.find(({ id }) => id === rooms[0]?.buildingCode);
}

export function findLibraryBuilding(
  { campuses, library }: CampusData,
  campusId: CampusId,
): Landmark | undefined {
  const { buildingId } = library.branches[campusId];
  return campuses[campusId].buildings.find(({ id }) => id === buildingId);
}

function getVenuePosition(campusData: CampusData, venue: Venue): Position {
  return (findBuilding(campusData, venue) ?? campusData.campuses[venue.campusId]).position;
}

export function estimateWalkMinutes(from: Position, to: Position, floorCount = 0): number {
  const minutes =
    getDistanceMeters(from, to) / WALKING_METERS_PER_MINUTE + floorCount * MINUTES_PER_FLOOR;
  return Math.max(1, Math.ceil(minutes));
}

/** Floors above street level. There is no floor 0, so basement 1 is one below. */
export function getFloorLevel(floor: number | null): number {
  if (floor === null) return 0;
  return floor > 0 ? floor - 1 : floor;
}

function getLevel({ rooms }: Venue): number {
  return getFloorLevel(rooms[0]?.floor ?? null);
}

export function estimateWalkFromVenue(campusData: CampusData, venue: Venue, to: Position): number {
  return estimateWalkMinutes(getVenuePosition(campusData, venue), to, Math.abs(getLevel(venue)));
}

/** Null if either building is unknown. */
export function estimateWalkBetweenVenues(
  campusData: CampusData,
  from: Venue,
  to: Venue,
): number | null {
  const fromBuilding = findBuilding(campusData, from);
  const toBuilding = findBuilding(campusData, to);
  if (!fromBuilding || !toBuilding) return null;
  const floorCount =
    fromBuilding === toBuilding
      ? Math.abs(getLevel(from) - getLevel(to))
      : Math.abs(getLevel(from)) + Math.abs(getLevel(to));
  return estimateWalkMinutes(fromBuilding.position, toBuilding.position, floorCount);
}

/** Door to door, on foot or by public transport, whichever is faster. */
export function estimateTravelMinutes(from: Position, to: Position): number {
  const transitMinutes =
    TRANSIT_OVERHEAD_MINUTES + getDistanceMeters(from, to) / TRANSIT_METERS_PER_MINUTE;
  return Math.min(estimateWalkMinutes(from, to), Math.ceil(transitMinutes / 5) * 5);
}
