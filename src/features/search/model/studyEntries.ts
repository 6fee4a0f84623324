import { t, type TFunction } from 'i18next';
import { listNoteLines } from '@/features/folders';
import type { Transcript } from '@/features/grades';
import { sortBy } from '@/shared/collections';
import { formatDateTime, joinDetails, joinList } from '@/shared/i18n/format';
import { destinations } from '@/shared/navigation/destinations';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';
import { filterByQuery } from '@/shared/search';
import type { Note, Task } from '@/shared/sync';
import type { SearchEntry } from './entry';
import { FEATURE_IDS, getFeatureFields } from './features';

const MAX_LINE_LENGTH = 80;

function truncateLine(line: string): string {
  const characters = Array.from(line.trim());
  const suffix = characters.length > MAX_LINE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_LINE_LENGTH).join('') + suffix;
}

function findCourse({ courses }: Schedule, courseId?: string): ScheduledCourse | undefined {
  return courses.find(({ id }) => id === courseId);
}

export function listFeatureEntries(translate: TFunction): SearchEntry[] {
  return FEATURE_IDS.map(id => {
    const { titleKey, icon, tone } = destinations[id];
    return {
      id,
      fields: getFeatureFields(id, translate),
      formatResult: () => ({ title: translate(titleKey), icon, tone, target: { link: { id } } }),
    };
  });
}

export const listCourseEntries = memoizeByKey((courses: ScheduledCourse[]): SearchEntry[] =>
  courses.map(course => ({
    id: course.id,
    fields: { names: [course.name, course.nameEn], details: [course.code, ...course.teachers] },
    formatResult: () => ({
      title: formatCourseName(course),
      subtitle: joinDetails(
        formatCourseName(course) !== course.name && course.name,
        joinList(course.teachers),
      ),
      icon: 'book-outline',
      tone: course.tone,
      target: { link: { id: 'course', params: { id: course.id } } },
    }),
  })),
);

/** Newest first. Each opens its term's grades, and shows no mark. */
export function listPastCourseEntries(
  transcript: Transcript | null,
  currentTermId: string,
): SearchEntry[] {
  const attempts = transcript?.attempts.filter(({ termId }) => termId !== currentTermId) ?? [];
  return attempts.reverse().map((attempt, index) => ({
    id: `${attempt.termId}/${index}`,
    fields: { names: [attempt.name, attempt.nameEn] },
    formatResult: () => ({
      title: formatCourseName(attempt),
      subtitle: joinDetails(t('grades.title'), attempt.termId),
      icon: 'school-outline',
      tone: 'neutral',
      target: { link: { id: 'grades', params: { term: attempt.termId } } },
    }),
  }));
}

const getTaskEntry = memoizeByKey((task: Task): SearchEntry => ({
  id: task.id,
  fields: { names: [task.title] },
  formatResult({ schedule, today }) {
    const course = findCourse(schedule, task.courseId);
    const isDone = task.state === 'done';
    return {
      title: truncateLine(task.title),
      subtitle: joinDetails(
        course && formatCourseName(course),
        isDone ? t('common.done') : formatDateTime(task.due, today),
      ),
      icon: isDone ? 'checkmark-done-outline' : 'checkbox-outline',
      tone: course?.tone ?? 'neutral',
      target: { link: { id: 'taskForm', params: { id: task.id } } },
    };
  },
}));

/** Open tasks first, by due time. */
export const listTaskEntries = memoizeByKey((tasks: readonly Task[]) =>
  sortBy(tasks, ({ state, due }) => (state === 'open' ? due : Number.MAX_SAFE_INTEGER)).map(
    getTaskEntry,
  ),
);

const getNoteEntry = memoizeByKey((note: Note): SearchEntry => {
  const [title = '', ...otherLines] = listNoteLines(note);
  return {
    id: note.id,
    fields: { names: [title], details: otherLines },
    formatResult({ schedule, query }) {
      const course = findCourse(schedule, note.courseId);
      const [matchingLine] = filterByQuery(otherLines, query, line => ({
        names: [],
        details: [line],
      }));
      return {
        title: truncateLine(title),
        subtitle: joinDetails(
          course && formatCourseName(course),
          matchingLine && truncateLine(matchingLine),
        ),
        icon: 'document-text-outline',
        tone: course?.tone ?? 'neutral',
        target: { link: { id: 'note', params: { id: note.id } } },
      };
    },
  };
});

/** Most recently edited first. */
export const listNoteEntries = memoizeByKey((notes: readonly Note[]) =>
  sortBy(notes, ({ editedAt }) => -editedAt).map(getNoteEntry),
);
