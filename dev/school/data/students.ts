import { listEnrollableCourses, type MockCourse } from './courses';

export interface Student {
  id: string;
  name: string;
  classId: string;
  entryYear: number;
  /** Matches the selection codes of the student's courses. */
  courseCodePattern: RegExp;
}

export const STUDENTS: Student[] = [
  {
    id: 'U00000001',
    name: '測試同學',
    classId: '91001431',
    entryYear: 113,
    courseCodePattern: /^01/,
  },
  {
    id: 'U00000002',
    name: '範例新生',
    classId: '91001411',
    entryYear: 115,
    courseCodePattern: /^02/,
  },
  {
    id: 'U00000003',
    name: '虛構．跨校區',
    classId: '67001421',
    entryYear: 114,
    courseCodePattern: /^03|^$/,
  },
];

export function listEnrolledCourses(student: Student, termId: string): MockCourse[] {
  return listEnrollableCourses(termId).filter(course =>
    student.courseCodePattern.test(course.code),
  );
}
