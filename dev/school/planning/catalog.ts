import type { LookupEntry } from '@nextbell/contract/lookups';
import type { MockCourse } from '../data/courses';

export const GENERAL_EDUCATION_CLASS_ID = 'XS001400';

export interface CatalogCourse extends Omit<MockCourse, 'classId'> {
  className: string;
  campus: string;
  requirement: string;
  syllabusKey: string;
  seats: [max: number, min: number, enrolled: number];
  note: string;
}

/** A class, room or teacher, with the courses on its timetable. */
export interface CourseList extends LookupEntry {
  courses: CatalogCourse[];
}

export interface CatalogUnit extends LookupEntry {
  collegeId: string;
  /** Null for a unit that the offerings search does not list. */
  offerings: CatalogCourse[] | null;
  classes: CourseList[];
}

/** The content of one term's lookup pages. */
export interface MockCatalog {
  collegeNames: Record<string, string>;
  units: CatalogUnit[];
  generalEducation: CatalogCourse[];
  rooms: CourseList[];
  teacherUnits: (LookupEntry & { teachers: CourseList[] })[];
}

export function listTeacherNames({ cell }: Pick<CatalogCourse, 'cell'>): string[] {
  return cell
    .split('\n')
    .map(line => line.replace(/^\([單雙]週\)/, '').split(/ ?\(|時間未定/)[0] ?? '')
    .filter(Boolean);
}
