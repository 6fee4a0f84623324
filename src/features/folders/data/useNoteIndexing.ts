import { useEffect } from 'react';
import type { Note } from '@/shared/sync';
import { getNoteIndex } from '../model/noteSearch';

const BATCH_SIZE = 100;
const START_DELAY_MS = 200;

/** Indexes `notes` in small batches, so that the first search does not have to. */
export function useNoteIndexing(notes: readonly Note[] | undefined): void {
  useEffect(() => {
    if (!notes) return;
    const remainingNotes = [...notes];
    let timeout = setTimeout(indexBatch, START_DELAY_MS);

    function indexBatch(): void {
      for (const note of remainingNotes.splice(0, BATCH_SIZE)) getNoteIndex(note);
      if (remainingNotes.length > 0) timeout = setTimeout(indexBatch, 0);
    }

    return () => clearTimeout(timeout);
  }, [notes]);
}
