import { debounce } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { createSerialQueue } from '@/shared/runtime/serialQueue';
import {
  createItemId,
  deleteSyncedItem,
  listSyncedItems,
  noteCollection,
  noteSchema,
  patchSyncedItem,
  saveSyncedItem,
  type Note,
} from '@/shared/sync';
import { hasSameContent, toDraft, toNote, type NoteDraft } from '../model/draft';
import { listNoteLines } from '../model/note';

const SAVE_DEBOUNCE_MS = 400;
/** Limits what a termination can lose during continuous typing. */
const MAX_UNSAVED_EDIT_COUNT = 20;

export interface EditorState {
  draft: NoteDraft;
  /** `invalid`: the draft exceeds a limit. `failed`: the write to this phone's storage failed. */
  status: 'saved' | 'pending' | 'invalid' | 'failed';
  /** Increases when a synced edit replaces the draft, so that uncontrolled inputs can remount. */
  reloadCount: number;
}

/** Holds the draft of one note and saves it automatically. The note collection must be loaded. */
export class NoteEditor {
  readonly store: StoreApi<EditorState>;
  private readonly id: string;
  /** The stored note that the draft derives from. */
  private baseNote: Note;
  private unsavedEditCount = 0;
  private readonly enqueue = createSerialQueue();
  private readonly scheduleSave = debounce(() => void this.saveDraft(), SAVE_DEBOUNCE_MS);

  constructor(
    private readonly runtime: Runtime,
    initialNote: Note,
  ) {
    this.id = initialNote.id;
    this.baseNote = initialNote;
    this.store = createStore<EditorState>(() => ({
      draft: toDraft(initialNote),
      status: 'saved',
      reloadCount: 0,
    }));
  }

  editDraft(getFields: (draft: NoteDraft) => Partial<NoteDraft>): void {
    this.store.setState(({ draft, status }) => ({
      draft: { ...draft, ...getFields(draft) },
      // An error stays on screen until a save succeeds.
      status: status === 'saved' ? 'pending' : status,
    }));
    this.unsavedEditCount++;
    if (this.unsavedEditCount < MAX_UNSAVED_EDIT_COUNT) this.scheduleSave();
    else void this.saveDraft();
  }

  /** Never rejects. Resolves to whether the draft is stored. */
  saveDraft(): Promise<boolean> {
    this.scheduleSave.cancel();
    this.unsavedEditCount = 0;
    return this.enqueue(async () => {
      const { draft, status } = this.store.getState();
      if (status === 'saved') return true;
      const result = await this.writeDraft(draft).catch(() => 'failed' as const);
      const hasNewerEdit = this.store.getState().draft !== draft;
      this.store.setState({ status: result === 'saved' && hasNewerEdit ? 'pending' : result });
      return result === 'saved';
    });
  }

  /** Shows another device's edit, unless the draft has unsaved changes. */
  reloadIfChanged(): void {
    const storedNote = this.findConcurrentEdit();
    const { status, reloadCount } = this.store.getState();
    if (!storedNote || status !== 'saved') return;
    this.baseNote = storedNote;
    this.store.setState({ draft: toDraft(storedNote), reloadCount: reloadCount + 1 });
  }

  discardChanges(): void {
    this.scheduleSave.cancel();
    this.store.setState({ status: 'saved' });
  }

  /** Returns the deleted note, or null if none was stored. */
  async deleteNote(): Promise<Note | null> {
    await this.saveDraft();
    const storedNote = this.getStoredNote();
    await deleteSyncedItem(this.runtime, noteCollection, this.id);
    this.discardChanges();
    return storedNote;
  }

  private getStoredNote(): Note | null {
    return this.runtime.records.get(noteCollection.record).get(this.id)?.item ?? null;
  }

  private findConcurrentEdit(): Note | null {
    const storedNote = this.getStoredNote();
    return storedNote && !hasSameContent(storedNote, this.baseNote) ? storedNote : null;
  }

  private async writeDraft(draft: NoteDraft): Promise<'saved' | 'invalid'> {
    const { runtime } = this;
    const note = toNote(draft, this.id, runtime.device.clock.getNow());
    if (!noteSchema.safeParse(note).success) return 'invalid';

    // The sync cannot detect this conflict, because this phone has already received the other edit.
    const concurrentEdit = this.findConcurrentEdit();
    if (concurrentEdit) {
      const copy = noteCollection.createConflictCopy?.(concurrentEdit, note);
      if (copy) await saveSyncedItem(runtime, noteCollection, { ...copy, id: createItemId() });
      this.baseNote = concurrentEdit;
    }

    if (listNoteLines(note).length === 0) {
      await deleteSyncedItem(runtime, noteCollection, this.id);
    } else {
      await saveSyncedItem(runtime, noteCollection, note);
      this.baseNote = note;
      if (note.pinned) await this.unpinOtherNotes(note.courseId);
    }
    return 'saved';
  }

  private async unpinOtherNotes(courseId: string): Promise<void> {
    for (const other of listSyncedItems(this.runtime.records.get(noteCollection.record))) {
      if (!other.pinned || other.courseId !== courseId || other.id === this.id) continue;
      await patchSyncedItem(this.runtime, noteCollection, other.id, { pinned: false });
    }
  }
}
