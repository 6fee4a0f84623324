import { listEnrollableCourses, type MockCourse } from '../data/courses';
import { buildClassId, UNITS } from '../data/units';
import {
  GENERAL_TOPICS_BY_CATEGORY,
  NAME_PATTERNS,
  SCENARIO_COURSES,
  SPORTS,
  TOPICS_BY_UNIT,
} from './subjects';

export const TIANMU_GENERAL_EDUCATION_CLASS_ID = 'XS021411';

const FIRST_CODE = 1000;
const TIANMU_COLLEGE_IDS = ['ZZ', 'UZ'];
const SURNAMES = '王劉蔡楊謝郭洪曾邱廖賴徐葉蘇莊呂江蕭羅高潘簡朱鍾';
const GIVEN_NAMES = [
  '示範',
  '範例',
  '假設',
  '虛構',
  '樣本',
  '模擬',
  '演示',
  '測試',
  '仿真',
  '草圖',
  '擬真',
  '試作',
];
const TWO_PERIOD_BLOCKS = [
  [1, 2],
  [3, 4],
  [6, 7],
  [8, 9],
];
const THREE_PERIOD_BLOCKS = [
  [2, 3, 4],
  [6, 7, 8],
  [7, 8, 9],
  [11, 12, 13],
];
const PLACEMENT_ATTEMPT_COUNT = 12;

interface Section extends Omit<MockCourse, 'code' | 'cell'> {
  surname: string;
  /** Empty for a course with no fixed time. */
  roomNames: string[];
}

/** Numbered from 21, so that no generated course shares a room with the test students' courses. */
function listRoomNames(prefixes: string[], suffix = ''): string[] {
  return prefixes.flatMap(prefix =>
    [2, 3, 4, 5, 6].flatMap(floor =>
      [21, 22, 23, 24, 25].map(number => `${prefix}${floor}${number}${suffix}`),
    ),
  );
}
const BOAI_ROOMS = listRoomNames(['博愛A', '博愛C', '博愛G', '博愛M', '博愛S']);
const TIANMU_ROOMS = listRoomNames(['天母B', '天母C', '天母D'], '（50人）');

function splitTopic(topic: string): { name: string; nameEn: string } {
  const spaceIndex = topic.indexOf(' ');
  return { name: topic.slice(0, spaceIndex), nameEn: topic.slice(spaceIndex + 1) };
}

function listDepartmentSections(): Section[] {
  return UNITS.flatMap((unit, unitIndex) =>
    NAME_PATTERNS.flatMap(([pattern, patternEn], patternIndex) =>
      (TOPICS_BY_UNIT[unit.id] ?? []).map(splitTopic).flatMap(topic => {
        const campusRooms = TIANMU_COLLEGE_IDS.includes(unit.collegeId) ? TIANMU_ROOMS : BOAI_ROOMS;
        const year = Math.floor(patternIndex / 2) + 1;
        const section: Section = {
          classId: buildClassId(unit.id, year),
          name: pattern.replace('*', topic.name),
          nameEn: patternEn.replace('*', topic.nameEn),
          credits: patternIndex % 3 === 1 ? 3 : 2,
          // The computer science requirements are the test students' own courses.
          category: year === 1 && unit.id !== '9100' ? '系定必修' : '系定選修',
          surname: SURNAMES.charAt(unitIndex),
          roomNames: year === 4 ? [] : campusRooms,
        };
        return Array<Section>(patternIndex === NAME_PATTERNS.length - 1 ? 3 : 2).fill(section);
      }),
    ),
  );
}

function listCommonSections(): Section[] {
  const generalSections = Object.entries(GENERAL_TOPICS_BY_CATEGORY).flatMap(([category, topics]) =>
    topics.flatMap(topic => {
      const boai = {
        ...splitTopic(topic),
        category,
        credits: 2,
        classId: 'XS001441',
        surname: '游',
        roomNames: BOAI_ROOMS,
      };
      return [
        boai,
        boai,
        {
          ...boai,
          classId: TIANMU_GENERAL_EDUCATION_CLASS_ID,
          roomNames: TIANMU_ROOMS,
        },
      ];
    }),
  );
  const sportSections = [...SPORTS, ...SPORTS].map(sport => ({
    ...splitTopic(sport),
    category: '體育類必修',
    credits: 0,
    classId: '19071441',
    surname: '方',
    roomNames: ['博愛田徑場', '博愛中正堂3F籃球場'],
  }));
  return [...generalSections, ...sportSections];
}

/** A Lehmer generator, so that a term's catalog is the same in every run. */
function createRandomPicker(seed: number): <Item>(items: ArrayLike<Item>) => Item {
  let state = seed;
  return <Item>(items: ArrayLike<Item>) => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length] as Item;
  };
}

/** Returns a function that gives a section its meeting cell, without double-booking a room or a teacher. */
function createScheduler(termId: string): (section: Section) => string {
  const pickRandom = createRandomPicker(Number(termId.replace('-', '')));
  const reservedKeys = new Set<string>();
  return ({ surname, credits, roomNames }) => {
    for (let attempt = 0; roomNames.length > 0 && attempt < PLACEMENT_ATTEMPT_COUNT; attempt++) {
      const teacher = surname + pickRandom(GIVEN_NAMES);
      const room = pickRandom(roomNames);
      const weekday = pickRandom('一二三四五');
      const periods = pickRandom(credits === 3 ? THREE_PERIOD_BLOCKS : TWO_PERIOD_BLOCKS);
      const keys = periods.flatMap(period => [
        `${teacher}/${weekday}${period}`,
        `${room}/${weekday}${period}`,
      ]);
      if (keys.some(key => reservedKeys.has(key))) continue;
      for (const key of keys) reservedKeys.add(key);
      return `${teacher} (${weekday})${Math.min(...periods)}-${Math.max(...periods)}(${room})`;
    }
    return `${surname}${pickRandom(GIVEN_NAMES)}時間未定(教室未定)`;
  };
}

/** About 3,000 courses, the test students' included. A term in which they have none is empty. */
export function generateCourses(termId: string): MockCourse[] {
  const enrollableCourses = listEnrollableCourses(termId);
  if (enrollableCourses.length === 0) return [];
  const scheduleSection = createScheduler(termId);
  const generatedCourses = [...listCommonSections(), ...listDepartmentSections()].map(
    (section, index) => ({
      ...section,
      code: String(FIRST_CODE + index),
      cell: scheduleSection(section),
    }),
  );
  return [...enrollableCourses, ...SCENARIO_COURSES, ...generatedCourses];
}
