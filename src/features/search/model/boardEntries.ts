import type { CampusEvent, FacultyMember, Post } from '@nextbell/contract/boards';
import { uniqBy } from 'es-toolkit/array';
import {
  formatInterval,
  formatRelativeDate,
  joinDetails,
  joinList,
  localizeText,
} from '@/shared/i18n/format';
import { formatCourseName } from '@/shared/schedule/format';
import type { ScheduledCourse } from '@/shared/schedule/types';
import type { SearchEntry } from './entry';

/** The school lists "various teachers" or "undecided" in place of a name. */
const PLACEHOLDER_NAME_PATTERN = /各教師|未定|待聘/;

/** The student's own teachers first, then the rest of the department. */
export function listTeacherEntries(
  courses: ScheduledCourse[],
  faculty: FacultyMember[],
): SearchEntry[] {
  const names = [
    ...courses.flatMap(({ teachers }) => teachers),
    ...faculty.map(({ name }) => name),
  ].filter(name => !PLACEHOLDER_NAME_PATTERN.test(name));
  return uniqBy(names, name => name).map(name => {
    const member = faculty.find(candidate => candidate.name === name);
    const taughtCourses = courses.filter(({ teachers }) => teachers.includes(name));
    const courseNames = taughtCourses.flatMap(course => [course.name, course.nameEn]);
    return {
      id: name,
      fields: { names: [name], details: [member?.expertise, ...courseNames] },
      formatResult: () => ({
        title: name,
        subtitle: joinDetails(member?.rank, joinList(taughtCourses.map(formatCourseName))),
        icon: 'person-outline',
        tone: 'green',
        target: { link: { id: 'teacher', params: { name } } },
      }),
    };
  });
}

export function createNewsEntry(post: Post): SearchEntry {
  const { id, title, source, publishedDate } = post;
  return {
    id,
    fields: { names: [], details: [title, source.zh, source.en] },
    formatResult: ({ today }) => ({
      title,
      isTranslatable: true,
      subtitle: joinDetails(
        localizeText(source),
        publishedDate && formatRelativeDate(publishedDate, today),
      ),
      icon: 'newspaper-outline',
      tone: 'blue',
      target: { post },
    }),
  };
}

export function createEventEntry(event: CampusEvent): SearchEntry {
  const { id, title, organizer, venue, sessions } = event;
  return {
    id,
    fields: { names: [], details: [title, organizer, venue] },
    formatResult: ({ today }) => ({
      title,
      isTranslatable: true,
      subtitle: joinDetails(sessions[0] && formatInterval(sessions[0], today), venue),
      icon: 'ticket-outline',
      tone: 'pink',
      target: { link: { id: 'event', params: { id } } },
    }),
  };
}
