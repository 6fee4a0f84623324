import { normalizeText } from '@nextbell/contract';
import { t } from 'i18next';
import type { Syllabus, Textbook } from '@/features/syllabus';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { formatCourseName } from '@/shared/schedule/format';
import type { ScheduledCourse } from '@/shared/schedule/types';

export interface TermTextbook extends Textbook {
  id: string;
  courses: ScheduledCourse[];
}

/** A book that several courses list appears once, and is required if any of them requires it. */
export function listTermTextbooks(
  courses: ScheduledCourse[],
  syllabusByCourseId: Record<string, Syllabus | null>,
): TermTextbook[] {
  const bookById = new Map<string, TermTextbook>();
  for (const course of courses) {
    for (const textbook of syllabusByCourseId[course.id]?.textbooks ?? []) {
      const id = textbook.isbn ?? normalizeText(textbook.citation);
      const book = bookById.get(id) ?? { ...textbook, id, courses: [] };
      bookById.set(id, {
        ...book,
        isRequired: book.isRequired || textbook.isRequired,
        courses: [...new Set([...book.courses, course])],
      });
    }
  }
  return [...bookById.values()];
}

export function groupByRequirement(
  books: TermTextbook[],
): { title: string; books: TermTextbook[] }[] {
  return [
    {
      title: t('course.syllabus.textbooks.required'),
      books: books.filter(book => book.isRequired),
    },
    {
      title: t('course.syllabus.textbooks.furtherReading'),
      books: books.filter(book => !book.isRequired),
    },
  ].filter(group => group.books.length > 0);
}

/** Plain text, for a message to classmates or a bookshop. */
export function formatTextbookList(termId: string, books: TermTextbook[]): string {
  const sections = groupByRequirement(books).map(group => {
    const lines = group.books.map(
      ({ citation, courses }) => `• ${citation} (${joinList(courses.map(formatCourseName))})`,
    );
    return [group.title, ...lines].join('\n');
  });
  return [joinDetails(t('course.syllabus.textbooks.title'), termId), ...sections].join('\n\n');
}
