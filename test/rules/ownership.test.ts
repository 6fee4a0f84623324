import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';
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

describe('the document that holds roles and paid features', () => {
  const path = 'users/owner';
  beforeEach(() =>
    environment.withSecurityRulesDisabled(server =>
      setDoc(doc(server.firestore(), path), { paid: false }),
    ),
  );

  test('the owner can get it', async () => {
    expect((await getDoc(doc(ownerDatabase, path))).data()).toEqual({ paid: false });
  });
  test('the owner cannot update it', () =>
    expectDenied(updateDoc(doc(ownerDatabase, path), { paid: true })));
  test('the owner cannot delete it', () => expectDenied(deleteDoc(doc(ownerDatabase, path))));
  test.each(OTHER_CALLERS)('%s cannot get it', (_callerName, database) =>
    expectDenied(getDoc(doc(database, path))),
  );
});
