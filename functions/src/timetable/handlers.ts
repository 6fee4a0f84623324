import { getSyllabusCall } from '@nextbell/contract/syllabus';
import type { Handler } from '../handler';
import { findCourseListings } from '../sis/courseListings';
import { defineSisHandler } from '../sis/session';
import { loadSyllabus, UNPUBLISHED_SYLLABUS } from './syllabus';

export const timetableHandlers: Handler[] = [
  defineSisHandler(getSyllabusCall, async (session, input) => {
    const { termId, courseId, department } = input;
    if (input.syllabusKey) return loadSyllabus(session, termId, input.syllabusKey);
    const listings = await findCourseListings(session, {
      termId,
      department,
      courseIds: [courseId],
    });
    const syllabusKey = listings[courseId]?.syllabusKey;
    return syllabusKey ? loadSyllabus(session, termId, syllabusKey) : UNPUBLISHED_SYLLABUS;
  }),
];
