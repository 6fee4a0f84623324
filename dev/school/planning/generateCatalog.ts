import { getCampusName, getRequirement, getSyllabusKey, type MockCourse } from '../data/courses';
import { buildClassId, COLLEGE_NAMES, getClassName, STUDY_YEARS, UNITS } from '../data/units';
import { listTeacherNames, type CatalogCourse, type CourseList, type MockCatalog } from './catalog';
import { generateCourses, TIANMU_GENERAL_EDUCATION_CLASS_ID } from './generateCourses';
import { NOTES_BY_CODE } from './subjects';

const ROOM_PATTERN = /\(((?:博愛|天母)(?:[^()]|\([^()]*\))*)\)/g;

function toCatalogCourse(course: MockCourse): CatalogCourse & MockCourse {
  const codeNumber = Number(course.code);
  const capacity = 40 + (codeNumber % 4) * 5;
  const isTianmuGeneral = course.classId === TIANMU_GENERAL_EDUCATION_CLASS_ID;
  return {
    ...course,
    className: isTianmuGeneral ? '通識課程(天母)' : getClassName(course.classId),
    campus: getCampusName(course),
    requirement: getRequirement(course),
    syllabusKey: getSyllabusKey(course),
    seats: [capacity, 15, Math.min(capacity, 12 + ((codeNumber * 17) % 41))],
    note: NOTES_BY_CODE[course.code] ?? '',
  };
}

function groupCourses(
  courses: CatalogCourse[],
  firstId: number,
  listNames: (course: CatalogCourse) => string[],
): CourseList[] {
  const coursesByName = new Map<string, CatalogCourse[]>();
  for (const course of courses) {
    for (const name of new Set(listNames(course)))
      coursesByName.set(name, [...(coursesByName.get(name) ?? []), course]);
  }
  return [...coursesByName.keys()].sort().map((name, index) => ({
    id: String(firstId + index),
    name,
    courses: coursesByName.get(name) ?? [],
  }));
}

export function generateCatalog(termId: string): MockCatalog {
  const courses = generateCourses(termId).map(toCatalogCourse);
  const listCourses = (classIdPrefix: string): CatalogCourse[] =>
    courses.filter(course => course.classId.startsWith(classIdPrefix));
  const teachers = groupCourses(courses, 100_001, listTeacherNames).filter(
    ({ name }) => !name.includes('教師'),
  );
  return {
    collegeNames: COLLEGE_NAMES,
    units: UNITS.map(unit => ({
      ...unit,
      // The real offerings page also omits some courses that the class timetables list.
      offerings: listCourses(unit.id).filter(course => !course.name.endsWith('獨立研究')),
      classes: STUDY_YEARS.map(year => buildClassId(unit.id, year)).map(id => ({
        id,
        name: getClassName(id),
        courses: listCourses(id),
      })),
    })),
    generalEducation: listCourses('XS00'),
    rooms: groupCourses(courses, 2001, ({ cell }) =>
      [...cell.matchAll(ROOM_PATTERN)].map(([, name = '']) => name),
    ),
    teacherUnits: UNITS.map(({ id, name }) => {
      const teacherNames = new Set(listCourses(id).flatMap(listTeacherNames));
      return { id, name, teachers: teachers.filter(teacher => teacherNames.has(teacher.name)) };
    }),
  };
}
