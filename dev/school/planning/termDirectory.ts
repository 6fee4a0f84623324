import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CatalogCourse, CourseList, MockCatalog } from './catalog';

// The JSON files that allen0099/utaipei-course-crawler publishes for one term.

interface Entry {
  code: string;
  name: string;
}
type CourseField =
  | 'class'
  | 'credits'
  | 'required'
  | 'campus'
  | 'teacher'
  | 'time'
  | 'classroom'
  | 'category'
  | 'syllabusKey'
  | 'nameEn'
  | 'note';
interface CrawledCourse extends Entry, Partial<Record<CourseField, string>> {
  departmentCodes?: string[];
  /** Present only for the courses that the offerings page lists. */
  capacity?: { max: string; min: string };
}
type CodeList = Entry & { courseCodes: string[] };
type College = Entry & { departments: (Entry & { classes?: Entry[] })[] };

function toCatalogCourse(course: CrawledCourse): CatalogCourse {
  const room = course.classroom ? `(${course.classroom})` : '';
  const times = course.time ? course.time.split(/ (?=\()/) : ['時間未定'];
  return {
    code: course.code,
    name: course.name,
    nameEn: course.nameEn ?? '',
    className: course.class ?? '',
    credits: Number(course.credits ?? NaN),
    category: course.category ?? '',
    requirement: course.required ?? '',
    campus: course.campus ?? '',
    syllabusKey: course.syllabusKey ?? '',
    seats: [Number(course.capacity?.max ?? 0), Number(course.capacity?.min ?? 0), 0],
    note: course.note ?? '',
    cell: [course.teacher ?? '', ...times.map(time => time + room)].join(' '),
  };
}

function readJson(directory: string, name: string): unknown {
  return JSON.parse(readFileSync(join(directory, `${name}.json`), 'utf8'));
}

/** Adds the credits and domains of the optional general-education.json to the matching `courses`. */
function readGeneralEducation(directory: string, courses: CrawledCourse[]): CatalogCourse[] {
  if (!existsSync(join(directory, 'general-education.json'))) return [];
  const rows = readJson(directory, 'general-education') as Record<
    'id' | 'name' | 'credit' | 'field' | 'area' | 'room' | 'teacher',
    string
  >[];
  return rows.map(({ id, name, teacher, credit, field, area, room }) => {
    const code = id.slice(-4);
    const time = courses.find(course => course.code === code)?.time;
    return toCatalogCourse({
      code,
      name,
      teacher,
      time,
      credits: credit,
      category: field,
      campus: area,
      classroom: room,
    });
  });
}

export function readTermDirectory(directory: string): MockCatalog {
  const courses = readJson(directory, 'courses') as CrawledCourse[];
  const colleges = readJson(directory, 'classes') as College[];
  const offeringUnits = (readJson(directory, 'departments') as College[]).flatMap(
    college => college.departments,
  );
  const classLists = readJson(directory, 'class-courses') as CodeList[];
  const locations = readJson(directory, 'locations') as {
    entries: CodeList[];
    extraCourses: CrawledCourse[];
  };
  const teachers = readJson(directory, 'teachers') as {
    entries: (Entry & { teachers: CodeList[] })[];
    extraCourses: CrawledCourse[];
  };

  const extraCourses = [...teachers.extraCourses, ...locations.extraCourses];
  const courseByCode = new Map(
    [...extraCourses, ...courses].map(course => [course.code, toCatalogCourse(course)]),
  );
  const toCourseList = ({ code, name, courseCodes }: CodeList): CourseList => ({
    id: code,
    name,
    courses: courseCodes.flatMap(courseCode => courseByCode.get(courseCode) ?? []),
  });

  return {
    collegeNames: Object.fromEntries(colleges.map(({ code, name }) => [code, name])),
    units: colleges.flatMap(college =>
      college.departments.map(({ code, name, classes = [] }) => ({
        id: code,
        name,
        collegeId: college.code,
        offerings: offeringUnits.some(unit => unit.code === code)
          ? courses
              .filter(course => course.capacity && course.departmentCodes?.includes(code))
              .map(toCatalogCourse)
          : null,
        classes: classLists
          .filter(list => classes.some(entry => entry.code === list.code))
          .map(toCourseList),
      })),
    ),
    generalEducation: readGeneralEducation(directory, extraCourses),
    rooms: locations.entries.map(toCourseList),
    teacherUnits: teachers.entries.map(unit => ({
      id: unit.code,
      name: unit.name,
      teachers: unit.teachers.map(toCourseList),
    })),
  };
}
