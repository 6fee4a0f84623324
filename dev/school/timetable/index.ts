import { getSyllabusKey, listEnrollableCourses } from '../data/courses';
import { readFields, type SchoolModule } from '../module';
import { CALENDAR_INDEX_PATH, registerCalendarRoutes } from './calendarRoutes';
import { renderSyllabus } from './syllabusPage';

export const timetableModule: SchoolModule = {
  createSettings: schoolUrl => ({ CALENDAR_URL: schoolUrl + CALENDAR_INDEX_PATH }),
  registerRoutes: registerCalendarRoutes,
  registerSisPages(sis) {
    sis.on(['GET', 'POST'], '/ag_pro/ag064_print.jsp', async context => {
      const { arg01: year = '', arg02: termNumber = '', arg04: key } = await readFields(context);
      const course = listEnrollableCourses(`${year}-${termNumber}`).find(
        candidate => getSyllabusKey(candidate) === key,
      );
      return context.html(renderSyllabus(course?.name ?? '本課程'));
    });
  },
};
