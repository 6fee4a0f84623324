import type { DestinationLink } from '@/shared/navigation/link';
import { buildMapParams } from '@/shared/navigation/mapLink';
import type { Venue } from '@/shared/schedule/travel';

/** The venue on the campus map, or null if its building is unknown. */
export function getVenueLink(venue: Venue): DestinationLink | null {
  return venue.rooms[0]?.buildingCode ? { id: 'map', params: buildMapParams(venue) } : null;
}
