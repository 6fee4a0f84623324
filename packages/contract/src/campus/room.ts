import type { Room } from '../course';
import { campuses } from './campuses';
import { CAMPUS_IDS, type CampusId } from './types';

/** `G313`, `C311a`, `CB105D`, `Bb204`: building, basement mark, floor, room number, suffix. */
const ROOM_CODE_PATTERN = /^[A-Z](?<basement>[Bb])?(?<floor>[1-9])\d{2}(?!\d)[A-Za-z]?(?![A-Za-z])/;
/** `AB04`: a basement room whose code states no level. */
const SHORT_BASEMENT_CODE_PATTERN = /^[A-Z][Bb]0\d(?!\d)/;
/** `EB1游泳池`, `C地下2樓`. */
const BASEMENT_FLOOR_PATTERN = /(?:^[A-Z][Bb]|地下)([1-9])(?!\d)/;
/** `E3樓`, `中正堂3F`, `E3攀岩場地`, but not the bowling alley `E7PLAY`. */
const UPPER_FLOOR_PATTERN = /(?<!\d)([1-9])(?:樓|F)|^[A-Z]([1-9])\p{Script=Han}/u;
/** `B1樓` can mean floor 1 of building B or basement 1. */
const AMBIGUOUS_FLOOR_PATTERN = /^B[12](?!\d)/;
/** Any space but one after an English word, as in a typed `Main Hall 2`. */
const PADDING_PATTERN = /(?<![A-Za-z]{3}) /g;
/** Extension classes put times, date lists or a weekday in the room position. */
const NOT_A_ROOM_PATTERN = /未定|^\d{4}-\d{4}$|^\d+\/\d+|^[一二三四五六日]?$/;

export function findCampusId(text: string): CampusId | null {
  return CAMPUS_IDS.find(id => text.startsWith(campuses[id].name.zh)) ?? null;
}

function parseFloor(name: string): number | null {
  const code = ROOM_CODE_PATTERN.exec(name)?.groups;
  if (code) return code.basement ? -Number(code.floor) : Number(code.floor);
  if (AMBIGUOUS_FLOOR_PATTERN.test(name)) return null;
  if (SHORT_BASEMENT_CODE_PATTERN.test(name)) return -1;
  const basement = BASEMENT_FLOOR_PATTERN.exec(name);
  if (basement) return -Number(basement[1]);
  const upper = UPPER_FLOOR_PATTERN.exec(name);
  return upper ? Number(upper[1] ?? upper[2]) : null;
}

function findBuildingCode(
  name: string,
  campusId: CampusId | null,
  hasFloor: boolean,
): string | null {
  // The letters A, B and C denote different buildings on the two campuses.
  if (campusId === null) return null;
  const startsWithLetter = hasFloor || /^[A-Z]\p{Script=Han}/u.test(name);
  const building = campuses[campusId].buildings.find(
    ({ id, name: { zh } }) => name.startsWith(zh) || (startsWithLetter && name.startsWith(id)),
  );
  return building?.id ?? null;
}

/** Returns null for an undecided room. `defaultCampusId` applies when `text` has no prefix. */
export function parseRoom(text: string, defaultCampusId: CampusId | null): Room | null {
  const compactText = text
    .normalize('NFKC')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(PADDING_PATTERN, '');
  const prefixCampusId = findCampusId(compactText);
  const prefixLength = prefixCampusId ? campuses[prefixCampusId].name.zh.length : 0;
  const name = compactText
    .slice(prefixLength)
    .replace(/\(\d+人\)/, '')
    .replace(/^[a-z](?=b?\d)/i, letter => letter.toUpperCase());
  if (NOT_A_ROOM_PATTERN.test(name)) return null;

  const campusId = prefixCampusId ?? defaultCampusId;
  const floor = parseFloor(name);
  const code = ROOM_CODE_PATTERN.exec(name) ?? SHORT_BASEMENT_CODE_PATTERN.exec(name);
  return {
    label: code?.[0] ?? name,
    campusId,
    buildingCode: findBuildingCode(name, campusId, floor !== null),
    floor,
  };
}
