import { getSyllabusKey, listEnrollableCourses } from '../data/courses';
import { readFields, type SchoolModule } from '../module';
import { renderSyllabus } from './syllabusPage';

export const timetableModule: SchoolModule = {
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
