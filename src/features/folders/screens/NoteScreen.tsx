import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DestinationParams } from '@/shared/navigation/destination';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { useNow } from '@/shared/runtime/useNow';
import { createItemId, noteSchema, type Note } from '@/shared/sync';
import { MissingItemScreen } from '../components/MissingItemScreen';
import { NoCoursesState } from '../components/NoCoursesState';
import { NoteForm } from '../components/NoteForm';
import { useNotes } from '../data/notes';
import { suggestCourse } from '../model/filing';

interface LoadedNoteProps {
  notes: readonly Note[];
  params: DestinationParams;
}

function LoadedNote({ notes, params: { id, courseId, pinned } }: LoadedNoteProps): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const now = useNow();

  /** Undefined if there is no valid course, e.g. for a link to a deleted note. */
  function createBlankNote(): Note | undefined {
    return noteSchema.safeParse({
      id: id ?? createItemId(),
      courseId: courseId ?? (id ? undefined : suggestCourse(schedule, now)?.id),
      body: '',
      checklist: [],
      pinned: pinned === 'true',
      editedAt: now,
    }).data;
  }

  // Resolved once: the form stays open when its note is emptied, or deleted on another device.
  const [initialNote] = useState(() => notes.find(note => note.id === id) ?? createBlankNote());

  if (initialNote) return <NoteForm initialNote={initialNote} />;
  if (schedule.courses.length > 0)
    return <MissingItemScreen title={t('folders.note')} isLoading={false} />;
  return (
    <Screen title={t('folders.note')}>
      <NoCoursesState />
    </Screen>
  );
}

export function NoteScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useDestinationParams();
  const notes = useNotes();
  if (!notes) return <MissingItemScreen title={t('folders.note')} isLoading />;
  return <LoadedNote key={params.id} notes={notes} params={params} />;
}
