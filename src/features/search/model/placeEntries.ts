import { CAMPUS_IDS, type CampusData, type CampusId, type LocalizedText } from '@nextbell/contract';
import type { FoodPlace } from '@nextbell/contract/campus/food';
import { parseRoom } from '@nextbell/contract/campus/room';
import { roomNames } from '@nextbell/contract/campus/roomList';
import { uniqBy } from 'es-toolkit/array';
import { getOfficeVenue } from '@/features/directory';
import { mergePlaces } from '@/features/food';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { buildMapParams } from '@/shared/navigation/mapLink';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { formatBuildingName, formatCampusName, formatFloors } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import type { SearchEntry, SearchResult } from './entry';

/** The rooms of the student's timetable first, then the bundled ones. */
export const listRoomEntries = memoizeByKey(({ campusData, courses, homeCampusId }: Schedule) => {
  const rooms = [
    ...courses.flatMap(({ slots }) => slots.flatMap(slot => slot.rooms)),
    ...CAMPUS_IDS.flatMap(id =>
      roomNames[id].split(/\s+/).flatMap(name => parseRoom(name, id) ?? []),
    ),
  ];
  const entries = rooms.map((room): SearchEntry => {
    const venue = { campusId: room.campusId ?? homeCampusId, rooms: [room] };
    return {
      id: `${venue.campusId}/${room.label}`,
      fields: { names: [room.label] },
      formatResult: () => ({
        title: room.label,
        subtitle: joinDetails(
          formatCampusName(campusData, venue.campusId),
          formatBuildingName(campusData, venue),
          formatFloors(venue.rooms),
        ),
        icon: 'easel-outline',
        tone: 'purple',
        target: { link: { id: 'map', params: buildMapParams(venue) } },
      }),
    };
  });
  return uniqBy(entries, ({ id }) => id);
});

interface Place extends Pick<SearchResult, 'icon' | 'tone' | 'target'> {
  id: string;
  name: LocalizedText;
  campusId?: CampusId;
  address?: string | null;
}

function listBuildings({ campuses }: CampusData): Place[] {
  return CAMPUS_IDS.flatMap(campusId =>
    campuses[campusId].buildings.map(({ id, name }) => ({
      id: `building/${campusId}/${id}`,
      name,
      campusId,
      icon: 'business-outline',
      tone: 'green',
      target: { link: { id: 'map', params: { campus: campusId, building: id } } },
    })),
  );
}

function listOffices({ places }: CampusData): Place[] {
  return places.offices.map(office => {
    const venue = getOfficeVenue(office);
    return {
      id: `office/${office.id}`,
      name: office.name,
      campusId: venue?.campusId,
      icon: 'briefcase-outline',
      tone: 'teal',
      target: { link: venue ? { id: 'map', params: buildMapParams(venue) } : { id: 'directory' } },
    };
  });
}

function toPlace({ id, name, campusId, address }: FoodPlace): Place {
  return {
    id: `food/${id}`,
    name,
    campusId,
    address,
    icon: 'restaurant-outline',
    tone: 'orange',
    target: { link: { id: 'food', params: { campus: campusId, id } } },
  };
}

export function listPlaceEntries(
  campusData: CampusData,
  ownFoodPlaces: FoodPlace[],
): SearchEntry[] {
  const foodPlaces = mergePlaces(campusData, ownFoodPlaces).map(toPlace);
  return [...listBuildings(campusData), ...listOffices(campusData), ...foodPlaces].map(
    ({ id, name, campusId, address, ...result }) => ({
      id,
      fields: { names: [name.zh, name.en] },
      formatResult: () => ({
        ...result,
        title: localizeText(name),
        subtitle: joinDetails(campusId && formatCampusName(campusData, campusId), address),
      }),
    }),
  );
}
