import { formatExamOrigin, formatExamTitle, type Exam } from '@/features/exams';
import type { ExportEvent } from './exportEvents';

/** An exam of which only the week is known spans that week. */
export function listExamEvents(exams: Exam[]): ExportEvent[] {
  return exams.map(exam => ({
    id: `exam/${exam.id}`,
    kind: 'exams',
    start: exam.start,
    end: exam.end,
    title: formatExamTitle(exam),
    location: exam.room,
    notes: formatExamOrigin(exam) ?? '',
  }));
}
