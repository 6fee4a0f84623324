import { getAcademicCalendarCall } from '@nextbell/contract/academicCalendar';
import { listCalendarEntriesCall } from '@nextbell/contract/calendarEntries';
import { getSyllabusCall } from '@nextbell/contract/syllabus';
import { defineHandler, type Handler } from '../handler';
import { findCourseListings } from '../sis/courseListings';
import { defineSisHandler } from '../sis/session';
import { loadPublishedCalendars } from './publishedCalendars';
import { loadSyllabus, UNPUBLISHED_SYLLABUS } from './syllabus';

export const timetableHandlers: Handler[] = [
  defineHandler(getAcademicCalendarCall, async (_input, context) => {
    const { calendars } = await loadPublishedCalendars(context);
    return {
      terms: calendars.map(calendar => calendar.term),
      events: calendars.flatMap(calendar => calendar.events),
    };
  }),

  defineHandler(listCalendarEntriesCall, async (_input, context) => {
    const { calendars, failedTermIds } = await loadPublishedCalendars(context);
    return { entries: calendars.flatMap(calendar => calendar.entries), failedTermIds };
  }),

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
