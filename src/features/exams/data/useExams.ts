import { isDateInRange, toSchoolDate } from '@nextbell/contract';
import { useMemo } from 'react';
import { getSyllabusQuery } from '@/features/syllabus';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { memoizeShallow } from '@/shared/runtime/memoizeShallow';
import { useLastBoundary } from '@/shared/runtime/useNow';
import type { Schedule } from '@/shared/schedule/types';
import type { RecordsOf } from '@/shared/storage/record';
import { useRecords, useRecordSelector } from '@/shared/storage/useRecord';
import { examCollection, useSyncedItems } from '@/shared/sync';
import { listExamCourses, listExams, type Exam, type Syllabuses } from '../model/exams';

export const getSyllabusRecords = memoizeByKey((schedule: Schedule): RecordsOf<Syllabuses> =>
  Object.fromEntries(
    listExamCourses(schedule).map(course => [course.id, getSyllabusQuery(course).record]),
  ),
);

/** Shared by all screens and item sources. */
export const getExams = memoizeShallow(listExams);

/** In time order, with past and removed exams. Undefined until loaded from the phone. */
export function useAllExams(schedule: Schedule): Exam[] | undefined {
  const syllabusRecords = getSyllabusRecords(schedule);
  const syllabuses = useRecords(syllabusRecords);
  const isLoaded = useRecordSelector(records => records.areAllLoaded(syllabusRecords));
  const storedExams = useSyncedItems(examCollection);
  return useMemo(
    () => (isLoaded && storedExams ? getExams(schedule, syllabuses, storedExams) : undefined),
    [isLoaded, schedule, syllabuses, storedExams],
  );
}

/** The exams of the term of `schedule`, in time order. Undefined until loaded from the phone. */
export function useTermExams(schedule: Schedule): Exam[] | undefined {
  const exams = useAllExams(schedule);
  const { term } = schedule;
  return useMemo(
    () =>
      exams?.filter(
        exam =>
          !exam.isRemoved &&
          (exam.course ?? (term && isDateInRange(toSchoolDate(exam.start), term))),
      ),
    [exams, term],
  );
}

/** The exams that have not ended, in time order. */
export function useUpcomingExams(schedule: Schedule): Exam[] {
  const exams = useAllExams(schedule);
  const now = useLastBoundary(exams ?? []);
  return useMemo(
    () => (exams ?? []).filter(exam => !exam.isRemoved && exam.end > now),
    [exams, now],
  );
}
