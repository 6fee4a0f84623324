import i18next, { t } from 'i18next';
import { loadSchedule } from '@/features/schedule';
import { getSyllabusQuery } from '@/features/syllabus';
import { refreshQuery } from '@/shared/api/queryClient';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeShallow } from '@/shared/runtime/memoizeShallow';
import type { Contribution } from '@/shared/schedule/contribution';
import type { DatedItem } from '@/shared/schedule/datedItem';
import type { ItemSource } from '@/shared/schedule/itemSource';
import { examCollection, listSyncedItems } from '@/shared/sync';
import { listExamCourses, type Exam } from '../model/exams';
import { formatExamOrigin, formatExamTitle } from '../model/format';
import {
  examEveningReminderType,
  examStartReminderType,
  planExamReminders,
} from '../model/reminders';
import { getExams, getSyllabusRecords } from './useExams';

function createExamSource<Item>(mapExam: (exam: Exam) => Item | Item[]): ItemSource<Item> {
  const mapExams = memoizeShallow((inputs: { exams: Exam[]; language: string }) =>
    inputs.exams.filter(exam => !exam.isRemoved).flatMap(mapExam),
  );
  return {
    listRecords: schedule => [
      examCollection.record,
      ...Object.values(getSyllabusRecords(schedule)),
    ],
    listItems(records, schedule) {
      const syllabuses = records.getAll(getSyllabusRecords(schedule));
      const storedExams = listSyncedItems(records.get(examCollection.record));
      return mapExams({
        exams: getExams(schedule, syllabuses, storedExams),
        language: i18next.language,
      });
    },
  };
}

function toDatedItem(exam: Exam): DatedItem {
  return {
    id: `exam/${exam.id}`,
    kind: 'exam',
    title: formatExamTitle(exam),
    source: formatExamOrigin(exam) ?? (exam.room || t('exams.kind.other')),
    interval: { start: exam.start, end: exam.end },
    leadDays: 3,
    link: { id: 'examForm', params: { id: exam.id } },
    icon: 'create-outline',
    tone: 'pink',
  };
}

/** One course at a time, to keep the load on the school low. */
export async function refreshSyllabuses(runtime: Runtime): Promise<void> {
  for (const course of listExamCourses(await loadSchedule(runtime))) {
    // Without its syllabus, a course keeps the exam that the school's calendar implies.
    await refreshQuery(runtime, getSyllabusQuery(course)).catch(() => undefined);
  }
}

export const examContribution: Contribution = {
  datedItems: createExamSource(toDatedItem),
  reminders: {
    titleKey: 'exams.title',
    types: [examEveningReminderType, examStartReminderType],
    source: createExamSource(planExamReminders),
  },
  service: { refresh: refreshSyllabuses },
};
