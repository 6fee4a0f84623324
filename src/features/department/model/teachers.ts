import { normalizeText } from '@nextbell/contract';
import type { FacultyMember } from '@nextbell/contract/boards';
import { DEPARTMENTS, type Department } from '@nextbell/contract/campus/sitePages';
import { uniqBy } from 'es-toolkit/array';
import type { ScheduledCourse } from '@/shared/schedule/types';

export interface Teacher {
  name: string;
  /** Null for a teacher who is known only from the student's timetable. */
  facultyMember: FacultyMember | null;
  /** The student's courses that this teacher gives. */
  courses: ScheduledCourse[];
}

/** The timetable's words for "various teachers" and "not assigned". */
const PLACEHOLDER_NAME_PATTERN = /各教師|未定|待聘/;

function isSameName(first: string, second: string): boolean {
  return normalizeText(first) === normalizeText(second);
}

export function findDepartment(departmentName: string): Department | undefined {
  return DEPARTMENTS.find(({ name }) => normalizeText(departmentName).startsWith(name.zh));
}

export function buildTeacher(
  name: string,
  faculty: FacultyMember[],
  courses: ScheduledCourse[],
): Teacher {
  return {
    name,
    facultyMember: faculty.find(member => isSameName(member.name, name)) ?? null,
    courses: courses.filter(course =>
      course.teachers.some(teacherName => isSameName(teacherName, name)),
    ),
  };
}

/** The faculty in the department's order, followed by the student's other teachers. */
export function listTeachers(faculty: FacultyMember[], courses: ScheduledCourse[]): Teacher[] {
  const names = [
    ...faculty.map(member => member.name),
    ...courses.flatMap(course => course.teachers),
  ];
  return uniqBy(names, normalizeText)
    .filter(name => !PLACEHOLDER_NAME_PATTERN.test(name))
    .map(name => buildTeacher(name, faculty, courses));
}

export function findClassAdvisor(
  faculty: FacultyMember[],
  className: string,
): FacultyMember | undefined {
  return faculty.find(member => member.advisedClassNames.some(name => isSameName(name, className)));
}
