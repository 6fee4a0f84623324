import { doc, setDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { SYNC_LIMITS, SYNCED_COLLECTIONS } from '@/shared/sync/collections';
import { createDocument, expectDenied, ownerDatabase, VALID_ITEMS } from './environment';

const writeDocument = (name, fields) =>
  setDoc(doc(ownerDatabase, `users/owner/${name}/first`), createDocument(name, fields));
const expectAllowed = request => expect(request).resolves.toBeUndefined();

describe.each(SYNCED_COLLECTIONS)('$name', ({ name, itemSchema }) => {
  test('the tested item has every field of the app’s schema', () => {
    expect(Object.keys(itemSchema.parse(VALID_ITEMS[name]))).toEqual(Object.keys(itemSchema.shape));
  });

  test.each(['role', 'paid', 'unknown'])('a field named %s is refused', field =>
    expectDenied(writeDocument(name, { [field]: true })),
  );

  test.each(Object.keys(createDocument(name)))('a wrong type in %s is refused', field =>
    expectDenied(writeDocument(name, { [field]: 1.5 })),
  );

  test.each([
    ['an earlier updatedAt', { updatedAt: 99, deviceId: 'z' }],
    ['the same updatedAt and a lower deviceId', { deviceId: 'a' }],
  ])('a write with %s is refused', async (_description, revision) => {
    await writeDocument(name);

    await expectDenied(writeDocument(name, revision));
  });

  test.each([
    ['a later updatedAt', { updatedAt: 101, deviceId: 'a' }],
    ['the same revision', {}],
  ])('a write with %s is allowed', async (_description, revision) => {
    await writeDocument(name);

    await expectAllowed(writeDocument(name, revision));
  });
});

const createText = length => '微'.repeat(length);
const createExamDetails = length => ({ ...VALID_ITEMS.exams.details, room: createText(length) });
const createChecklist = length => Array(length).fill({ text: 'Read', done: false });

describe.each([
  ['tasks', 'title', SYNC_LIMITS.titleLength, createText],
  ['tasks', 'reminders', SYNC_LIMITS.reminderCount, length => Array(length).fill(1)],
  ['exams', 'details', SYNC_LIMITS.roomLength, createExamDetails],
  ['notes', 'body', SYNC_LIMITS.noteLength, createText],
  ['notes', 'checklist', SYNC_LIMITS.checklistItemCount, createChecklist],
  ['cards', 'order', SYNC_LIMITS.cardCount, length => Array(length).fill('card')],
  ['favourites', 'kind', SYNC_LIMITS.kindLength, createText],
  ['savedItems', 'snapshot', SYNC_LIMITS.snapshotLength, createText],
  ['trialCourses', 'snapshot', SYNC_LIMITS.snapshotLength, createText],
])('the size of %s.%s', (name, field, limit, createValue) => {
  test('may reach the app’s limit', () =>
    expectAllowed(writeDocument(name, { [field]: createValue(limit) })));

  test('may not exceed it', () =>
    expectDenied(writeDocument(name, { [field]: createValue(limit + 1) })));
});

test('a reminder that is not an instant is refused', () =>
  expectDenied(writeDocument('tasks', { reminders: [1, 'soon'] })));

test('an automatic exam cannot replace an edited one', async () => {
  await writeDocument('exams');

  await expectDenied(writeDocument('exams', { updatedAt: 200, editedByUser: false }));
});
