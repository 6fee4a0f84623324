import type { Venue } from '../schedule/travel';
import type { DestinationParams } from './destination';

/** The parameters of the `map` destination that show the route to `venue`. */
export function buildMapParams({ campusId, rooms: [room] }: Venue): DestinationParams {
  return {
    campus: campusId,
    building: room?.buildingCode ?? undefined,
    room: room?.label,
    floor: room?.floor?.toString(),
  };
}
