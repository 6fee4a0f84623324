import { groupBy } from 'es-toolkit/array';
import { joinDetails } from '@/shared/i18n/format';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { createItemId, noteCollection, useSyncedItems, type Note } from '@/shared/sync';
import { findPinnedNote, formatChecklistProgress, listNoteLines, sortNotes } from '../model/note';

const SUMMARY_LINE_COUNT = 4;

export interface PinnedScope {
  /** Opens with `navigate('note', { id: noteId })`. */
  noteId: string;
  /** The note's first lines, joined. */
  summary: string;
  /** E.g. "2 of 5 done". Null without a checklist. */
  progress: string | null;
}

/** Most recently edited first. Undefined until loaded. */
export function useNotes(): readonly Note[] | undefined {
  const notes = useSyncedItems(noteCollection);
  return notes && sortNotes(notes);
}

const groupByCourse = memoizeByKey(
  (notes: readonly Note[]) => new Map(Object.entries(groupBy(notes, note => note.courseId))),
);

/** Most recently edited first. Undefined until loaded. */
export function useCourseNotes(courseId: string): readonly Note[] | undefined {
  const notes = useNotes();
  return notes && (groupByCourse(notes).get(courseId) ?? []);
}

export function usePinnedScope(courseId: string | undefined): PinnedScope | null {
  const notes = useSyncedItems(noteCollection);
  const note = notes && findPinnedNote(notes, courseId);
  if (!note) return null;
  return {
    noteId: note.id,
    summary: joinDetails(...listNoteLines(note).slice(0, SUMMARY_LINE_COUNT)),
    progress: formatChecklistProgress(note.checklist),
  };
}

/** Opens the editor on a note that is stored once it has content. */
export function useOpenNewNote(): (courseId: string, options?: { isPinned: boolean }) => void {
  const navigate = useNavigate();
  return (courseId, options) =>
    navigate('note', {
      id: createItemId(),
      courseId,
      ...(options?.isPinned && { pinned: 'true' }),
    });
}
