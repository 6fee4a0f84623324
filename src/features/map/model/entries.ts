import { CAMPUS_IDS, type CampusData, type LocalizedText } from '@nextbell/contract';
import { parseRoom } from '@nextbell/contract/campus/room';
import { roomNames } from '@nextbell/contract/campus/roomList';
import { uniqBy } from 'es-toolkit/array';
import { getOfficeVenue } from '@/features/directory';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import type { Venue } from '@/shared/schedule/travel';
import type { Schedule } from '@/shared/schedule/types';
import { createSearchIndex, searchIndex } from '@/shared/search';
import { findVenueTarget, listTargets, type MapTarget } from './target';

/** Something that can be searched for on the map. */
export interface MapEntry {
  id: string;
  kind: 'building' | 'room' | 'office';
  name: LocalizedText;
  target: MapTarget;
}

export function listOfficeEntries(campusData: CampusData): MapEntry[] {
  return campusData.places.offices.flatMap(office => {
    const venue = getOfficeVenue(office);
    const target = venue && findVenueTarget(campusData, venue);
    return target ? [{ id: office.id, kind: 'office', name: office.name, target }] : [];
  });
}

/** The bundled rooms, and those of the student's timetable, which may be newer. */
function listRoomVenues({ courses, homeCampusId }: Schedule): Venue[] {
  const bundledRooms = CAMPUS_IDS.flatMap(campusId =>
    roomNames[campusId].split(/\s+/).flatMap(name => parseRoom(name, campusId) ?? []),
  );
  const timetableRooms = courses.flatMap(course => course.slots.flatMap(slot => slot.rooms));
  return [...bundledRooms, ...timetableRooms].map(room => ({
    campusId: room.campusId ?? homeCampusId,
    rooms: [room],
  }));
}

function createEntry(target: MapTarget): MapEntry {
  const { campusId, footprintId, roomLabel, name } = target;
  return roomLabel === null
    ? { id: `${campusId}/${footprintId}`, kind: 'building', name, target }
    : { id: `${campusId}/${roomLabel}`, kind: 'room', name: { zh: roomLabel }, target };
}

export const listEntries = memoizeByKey((schedule: Schedule): MapEntry[] => {
  const { campusData } = schedule;
  const buildings = CAMPUS_IDS.flatMap(campusId => listTargets(campusData, campusId));
  const rooms = listRoomVenues(schedule).flatMap(venue => findVenueTarget(campusData, venue) ?? []);
  return uniqBy(
    [...buildings.map(createEntry), ...listOfficeEntries(campusData), ...rooms.map(createEntry)],
    ({ id }) => id,
  );
});

const getSearchIndex = memoizeByKey((schedule: Schedule) =>
  createSearchIndex(listEntries(schedule), ({ kind, name, target }) => {
    const campusName = schedule.campusData.campuses[target.campusId].name;
    const roomLabel = target.roomLabel ?? '';
    return {
      names: [name.zh, name.en, kind === 'building' ? target.footprintId : null],
      // Students also write a room as 博愛G313 or 公誠樓313.
      details: [
        campusName.zh + roomLabel,
        target.name.zh + roomLabel.slice(1),
        campusName.en,
        target.name.en,
      ],
    };
  }),
);

export function searchEntries(schedule: Schedule, query: string): MapEntry[] {
  return searchIndex(getSearchIndex(schedule), query);
}
