import { beforeEach, expect, test, vi } from 'vitest';
import { listSyncedItems, noteCollection, saveSyncedItem, SYNC_LIMITS } from '@/shared/sync';
import { launchWithOwner } from '../../../../test/support/localRuntime';
import { createTestPhone } from '../../../../test/support/runtime';
import { createNote } from '../../../../test/support/syncedItems';
import { NoteEditor } from './NoteEditor';

const NOTE = createNote('note', { body: 'Trees' });

let runtime;
let editor;

beforeEach(async () => {
  runtime = await launchWithOwner(createTestPhone());
  await storeNote({});
  editor = new NoteEditor(runtime, NOTE);
});

const storeNote = fields => saveSyncedItem(runtime, noteCollection, { ...NOTE, ...fields });
const listNotes = () => listSyncedItems(runtime.records.get(noteCollection.record));

function editAndSave(fields) {
  editor.editDraft(() => fields);
  return editor.saveDraft();
}

test('a burst of edits is one write of one note', async () => {
  await storeNote({ id: 'other' });
  const setMany = vi.spyOn(runtime.device.storage, 'setMany');

  for (const body of ['H', 'He', 'Heap']) editor.editDraft(() => ({ body }));
  await expect.poll(() => listNotes()[0].body).toBe('Heap');

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
    'student/uid/synced/notes/note',
  ]);
});

test('a full disk keeps the draft', async () => {
  vi.spyOn(runtime.device.storage, 'setMany').mockRejectedValue(new Error('ENOSPC'));

  await editAndSave({ body: 'Heaps' });

  expect(editor.store.getState()).toMatchObject({ status: 'failed', draft: { body: 'Heaps' } });
});

test('text over the limit is reported and not truncated', async () => {
  const body = 'x'.repeat(SYNC_LIMITS.noteLength + 1);

  await editAndSave({ body });

  expect(editor.store.getState()).toMatchObject({ status: 'invalid', draft: { body } });
});

test('a blank note is not stored', async () => {
  await editAndSave({ body: ' \n', checklist: [{ key: 'a', text: ' ', done: false }] });

  expect(listNotes()).toEqual([]);
});

test('pinning unpins the other note of the same course only', async () => {
  await storeNote({ id: 'sameCourse', pinned: true });
  await storeNote({ id: 'otherCourse', courseId: '115-1:0102', pinned: true });

  await editAndSave({ pinned: true });

  expect(
    listNotes()
      .filter(note => note.pinned)
      .map(note => note.id),
  ).toEqual(['note', 'otherCourse']);
});

test('an edit that arrives during typing is kept as a copy', async () => {
  editor.editDraft(() => ({ body: 'Trees and heaps' }));
  await storeNote({ body: 'Trees and graphs' });
  editor.reloadIfChanged();

  await editor.saveDraft();

  expect(listNotes()).toMatchObject([
    { id: 'note', body: 'Trees and heaps' },
    { body: 'Trees and graphs', isConflictCopy: true },
  ]);
});

test('replacing the editor’s own saved text makes no copy', async () => {
  await editAndSave({ body: 'Heaps' });
  await editAndSave({ body: 'Graphs' });

  expect(listNotes()).toMatchObject([{ body: 'Graphs' }]);
});

test('a deletion returns the latest text, for Undo', async () => {
  editor.editDraft(() => ({ body: 'Heaps' }));

  expect(await editor.deleteNote()).toMatchObject({ body: 'Heaps' });
});

test('a save after a deletion does not restore the note', async () => {
  editor.editDraft(() => ({ body: 'Heaps' }));
  await editor.deleteNote();

  await editor.saveDraft();

  expect(listNotes()).toEqual([]);
});
