import { t } from 'i18next';
import { showToast } from '@/shared/design-system/toast';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { changeSyncedItem, examCollection, type StoredExam } from '@/shared/sync';
import type { Exam } from '../model/exams';

async function changeWithUndo(
  runtime: Runtime,
  id: string,
  message: string,
  getNextExam: (stored: StoredExam | null) => StoredExam | null,
): Promise<void> {
  const previous = runtime.records.get(examCollection.record).get(id)?.item ?? null;
  await changeSyncedItem(runtime, examCollection, id, getNextExam);
  showToast({ message, undo: () => changeSyncedItem(runtime, examCollection, id, () => previous) });
}

/** An automatic exam is marked as removed, because it would be derived again after a deletion. */
export function removeExam(runtime: Runtime, { id, kind, course }: Exam): Promise<void> {
  return changeWithUndo(runtime, id, t('exams.removedToast'), stored => {
    if (kind === null) return null;
    const details = stored?.details ?? null;
    return {
      id,
      courseId: course?.id,
      source: 'auto',
      editedByUser: true,
      isRemoved: true,
      details,
    };
  });
}

/** Discards the student's edits of an automatic exam. */
export function resetExam(runtime: Runtime, id: string): Promise<void> {
  return changeWithUndo(runtime, id, t('exams.resetToast'), () => null);
}

export function restoreExam(runtime: Runtime, id: string): Promise<void> {
  return changeSyncedItem(runtime, examCollection, id, stored =>
    stored?.details ? { ...stored, isRemoved: false } : null,
  );
}
