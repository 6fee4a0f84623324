import type { CampusData } from '@nextbell/contract';
import type { Office } from '@nextbell/contract/campus/places';
import { parseRoom } from '@nextbell/contract/campus/room';
import { joinDetails } from '@/shared/i18n/format';
import { formatBuildingName, formatFloors } from '@/shared/schedule/format';
import type { Venue } from '@/shared/schedule/travel';
import type { SearchFields } from '@/shared/search';

/** Null if the office's room is unknown. The room's label is empty if only its floor is known. */
export function getOfficeVenue({ campusId, room: roomText = '' }: Office): Venue | null {
  const room = parseRoom(roomText, campusId);
  if (!room) return null;
  return { campusId, rooms: [roomText.endsWith('樓') ? { ...room, label: '' } : room] };
}

export function formatOfficeLocation(campusData: CampusData, office: Office): string {
  const venue = getOfficeVenue(office);
  if (!venue) return '';
  return joinDetails(
    formatBuildingName(campusData, venue),
    formatFloors(venue.rooms),
    venue.rooms[0]?.label,
  );
}

export function getOfficePhoneNumber({ places }: CampusData, office: Office): string | null {
  return office.extension ? `${places.switchboards[office.campusId]} #${office.extension}` : null;
}

export function getOfficeSearchFields({
  name,
  description,
  room,
  extension,
  email,
}: Office): SearchFields {
  return {
    names: [name.zh, name.en],
    details: [description?.zh, description?.en, room, extension, email],
  };
}
