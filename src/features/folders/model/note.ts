import { t } from 'i18next';
import { sortBy } from '@/shared/collections';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import type { Note } from '@/shared/sync';

/** The lines of the body and the checklist's items, without blank ones. The first is the title. */
export function listNoteLines({ body, checklist }: Pick<Note, 'body' | 'checklist'>): string[] {
  return [...body.split('\n'), ...checklist.map(item => item.text)]
    .map(line => line.trim())
    .filter(Boolean);
}

/** Null without a checklist. */
export function formatChecklistProgress(checklist: Note['checklist']): string | null {
  if (checklist.length === 0) return null;
  const doneCount = checklist.filter(item => item.done).length;
  return t('folders.checklistProgress', { doneCount, itemCount: checklist.length });
}

/** Most recently edited first. */
export const sortNotes = memoizeByKey((notes: readonly Note[]) =>
  sortBy(notes, ({ editedAt }) => -editedAt),
);

const listPinnedNotes = memoizeByKey((notes: readonly Note[]) =>
  sortNotes(notes.filter(note => note.pinned)),
);

/** Two devices can each pin a note while offline; the later edit is then the scope. */
export function findPinnedNote(notes: readonly Note[], courseId: string | undefined): Note | null {
  return listPinnedNotes(notes).find(note => note.courseId === courseId) ?? null;
}
