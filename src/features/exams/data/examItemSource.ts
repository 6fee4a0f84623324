import { t } from 'i18next';
import type { DatedItem } from '@/shared/schedule/datedItem';
import { formatCourseName } from '@/shared/schedule/format';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { listExpectedExams } from '../model/expectedExams';
import { removedExamIdsRecord } from './removedExams';

export const examItemSource = defineItemSource(
  () => ({ removedIds: removedExamIdsRecord }),
  ({ removedIds }, schedule) =>
    listExpectedExams(schedule)
      .filter(exam => !removedIds.includes(exam.id))
      .map(({ id, kind, course, start, end }): DatedItem => ({
        id: `exam/${id}`,
        kind: 'exam',
        title: t(`exams.named.${kind}`, { course: formatCourseName(course) }),
        source: t('exams.expected'),
        interval: { start, end },
        leadDays: 3,
        icon: 'create-outline',
        tone: 'pink',
      })),
);
