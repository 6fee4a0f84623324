import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeEach, expect } from 'vitest';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';
import { createCourse, createSlot } from '../support/schedule';
import { createNote, createTask } from '../support/syncedItems';

setLogLevel('silent');
export const environment = await initializeTestEnvironment({
  projectId: PROJECT_ID,
  firestore: {
    host: LOOPBACK_HOST,
    port: PORTS.firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  },
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

export const ownerDatabase = environment
  .authenticatedContext('owner', { role: 'student' })
  .firestore();

export const expectDenied = request =>
  expect(request).rejects.toMatchObject({ code: 'permission-denied' });

const favourite = { id: 'first', kind: 'room', itemId: 'G312', savedAt: 1 };

/** One item per collection, with every optional field. */
export const VALID_ITEMS = {
  tasks: createTask('first', { courseId: 'course', reminders: [1, 2, 3, 4, 5] }),
  exams: {
    id: 'first',
    courseId: 'course',
    source: 'auto',
    editedByUser: true,
    isRemoved: false,
    details: { title: 'Quiz', start: 1, end: 2, room: 'G312' },
  },
  notes: createNote('first', { checklist: [{ text: 'Read', done: false }], isConflictCopy: true }),
  cards: { id: 'first', order: ['exams'], hiddenIds: [] },
  favourites: favourite,
  savedItems: { ...favourite, snapshot: '{}' },
  trialCourses: {
    id: 'first',
    course: createCourse('course', [createSlot(1, 3, 4)]),
    addedAt: 1,
    snapshot: '{}',
  },
};

export function createDocument(collectionName, fields = {}) {
  return { ...VALID_ITEMS[collectionName], updatedAt: 100, deviceId: 'm', ...fields };
}
