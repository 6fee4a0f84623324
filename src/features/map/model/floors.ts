import { sortBy } from '@/shared/collections';
import type { MapEntry } from './entries';
import type { MapTarget } from './target';

export interface Floor {
  floor: number;
  roomLabels: string[];
}

/** The floors of `target`'s building that have known rooms, lowest first. Includes `target`'s room. */
export function listFloors(entries: MapEntry[], target: MapTarget): Floor[] {
  const labelsByFloor = new Map<number, Set<string>>();
  for (const { campusId, footprintId, floor, roomLabel } of [
    target,
    ...entries.map(entry => entry.target),
  ]) {
    const isInBuilding = campusId === target.campusId && footprintId === target.footprintId;
    if (!isInBuilding || floor === null || roomLabel === null) continue;
    labelsByFloor.set(floor, (labelsByFloor.get(floor) ?? new Set<string>()).add(roomLabel));
  }
  const floors = [...labelsByFloor].map(([floor, labels]) => ({
    floor,
    roomLabels: [...labels].sort(),
  }));
  return sortBy(floors, ({ floor }) => floor);
}
