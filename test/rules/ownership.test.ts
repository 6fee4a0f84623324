import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { afterAll, describe, expect, test } from 'vitest';
import { PROJECT_ID } from '../../dev/environment';

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: PROJECT_ID,
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
afterAll(() => environment.cleanup());

const NOTE_PATH = 'users/owner/notes/first';
const ownerDatabase = environment.authenticatedContext('owner', { role: 'student' }).firestore();
const expectDenied = request =>
  expect(request).rejects.toMatchObject({ code: 'permission-denied' });

test('the owner reads back a document that they wrote', async () => {
  await setDoc(doc(ownerDatabase, NOTE_PATH), { body: 'text' });

  expect((await getDoc(doc(ownerDatabase, NOTE_PATH))).data()).toEqual({ body: 'text' });
});

describe.each([
  ['another student', environment.authenticatedContext('stranger', { role: 'student' })],
  ['the owner’s uid without the student role', environment.authenticatedContext('owner')],
  ['a signed-out caller', environment.unauthenticatedContext()],
])('%s', (_name, context) => {
  const database = context.firestore();

  test('cannot get', () => expectDenied(getDoc(doc(database, NOTE_PATH))));
  test('cannot list', () => expectDenied(getDocs(collection(database, 'users/owner/notes'))));
  test('cannot write', () => expectDenied(setDoc(doc(database, NOTE_PATH), { body: 'text' })));
  test('cannot delete', () => expectDenied(deleteDoc(doc(database, NOTE_PATH))));
});

test.each(['users/owner', 'users/owner/unknown/first', 'config/app'])(
  'the owner cannot write %s',
  path => expectDenied(setDoc(doc(ownerDatabase, path), { body: 'text' })),
);

test.each(['role', 'paid'])('the owner cannot write a %s field', field =>
  expectDenied(setDoc(doc(ownerDatabase, NOTE_PATH), { [field]: true })),
);
