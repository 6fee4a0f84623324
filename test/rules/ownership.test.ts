import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import {
  createDocument,
  environment,
  expectDenied,
  ownerDatabase,
  VALID_ITEMS,
} from './environment';

const OTHER_CALLERS = [
  ['another student', environment.authenticatedContext('stranger', { role: 'student' })],
  ['the owner’s uid without the student role', environment.authenticatedContext('owner')],
  ['a signed-out caller', environment.unauthenticatedContext()],
].map(([name, context]) => [name, context.firestore()]);

describe.each(Object.keys(VALID_ITEMS))('%s', name => {
  const collectionPath = `users/owner/${name}`;
  const path = `${collectionPath}/first`;
  const document = createDocument(name);

  test('the owner reads back a document that they wrote', async () => {
    await setDoc(doc(ownerDatabase, path), document);

    expect((await getDoc(doc(ownerDatabase, path))).data()).toEqual(document);
  });

  describe.each(OTHER_CALLERS)('%s', (_callerName, database) => {
    test('cannot get', () => expectDenied(getDoc(doc(database, path))));
    test('cannot list', () => expectDenied(getDocs(collection(database, collectionPath))));
    test('cannot create', () => expectDenied(setDoc(doc(database, path), document)));
    test('cannot delete', () => expectDenied(deleteDoc(doc(database, path))));
    test('cannot update', async () => {
      await setDoc(doc(ownerDatabase, path), document);

      await expectDenied(setDoc(doc(database, path), document));
    });
  });
});

test.each(['users/owner', 'users/owner/unknown/first', 'config/app'])(
  'the owner cannot write %s',
  path => expectDenied(setDoc(doc(ownerDatabase, path), createDocument('notes'))),
);
