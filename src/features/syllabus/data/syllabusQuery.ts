import { DAY_MS, type Course } from '@nextbell/contract';
import { getSyllabusCall, type Syllabus } from '@nextbell/contract/syllabus';
import { getCourseListingsQuery, profileQuery } from '@/features/schedule';
import { defineQuery, type Query } from '@/shared/api/query';

/** An offering that the student does not take supplies its own `syllabusKey`. */
export type SyllabusCourse = Pick<Course, 'id' | 'termId'> & { syllabusKey?: string | null };

export function getSyllabusQuery({ id, termId, syllabusKey }: SyllabusCourse): Query<Syllabus> {
  return defineQuery({
    key: `syllabus/${id}`,
    call: getSyllabusCall,
    getInput({ records }) {
      const listing = records.get(getCourseListingsQuery(termId).record)?.[id];
      return {
        termId,
        courseId: id,
        syllabusKey: syllabusKey ?? listing?.syllabusKey ?? null,
        department: records.get(profileQuery.record)?.department ?? '',
      };
    },
    staleTimeMs: 3 * DAY_MS,
    isEmpty: syllabus => !syllabus.isPublished,
  });
}
