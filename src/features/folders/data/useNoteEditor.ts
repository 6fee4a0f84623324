import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { noteCollection, type Note } from '@/shared/sync';
import { NoteEditor } from './NoteEditor';

/** Also saves when the app leaves the foreground and when the component unmounts. */
export function useNoteEditor(initialNote: Note): NoteEditor {
  const runtime = useRuntime();
  const [editor] = useState(() => new NoteEditor(runtime, initialNote));

  useEffect(() => {
    const unsubscribeFromNotes = runtime.records.subscribeTo(noteCollection.record, () =>
      editor.reloadIfChanged(),
    );
    const appStateSubscription = AppState.addEventListener('change', () => void editor.saveDraft());
    return () => {
      unsubscribeFromNotes();
      appStateSubscription.remove();
      void editor.saveDraft();
    };
  }, [editor, runtime]);

  return editor;
}
