import { collection } from 'firebase/firestore';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createCloudCollection } from '@/shared/sync/firestoreCloud';
import { createMemoryCollection } from '../support/memoryCloud';
import { createDocument, ownerDatabase } from './environment';

const document = createDocument('tasks');

// The unit tests and the simulation rely on the in-memory collection behaving as Firestore does.
describe.each([
  ['Firestore', () => createCloudCollection(collection(ownerDatabase, 'users/owner/tasks'))],
  ['memory', createMemoryCollection],
])('the %s collection', (_name, createCollection) => {
  async function createSeededCollection(id = 'first') {
    const cloud = createCollection();
    await cloud.set(id, document);
    return cloud;
  }

  test('refuses an older revision', async () => {
    const cloud = await createSeededCollection();

    expect(await cloud.set('first', { ...document, updatedAt: 1 })).toBe('refused');
  });

  test('refuses to delete a revision other than the expected one', async () => {
    const cloud = await createSeededCollection();

    expect(await cloud.compareAndSet('first', { updatedAt: 1, deviceId: 'm' }, null)).toBe(
      'refused',
    );
  });

  test('deletes the expected revision', async () => {
    const cloud = await createSeededCollection();

    await cloud.compareAndSet('first', document, null);

    expect(await cloud.get('first')).toBeNull();
  });

  test('reads a document', async () => {
    const cloud = await createSeededCollection();

    expect(await cloud.get('first')).toEqual(document);
  });

  test('deletes all documents', async () => {
    const cloud = await createSeededCollection();

    await cloud.deleteAll();

    expect(await cloud.get('first')).toBeNull();
  });

  test('reports an id with slashes and percent signs unchanged', async () => {
    const id = 'news:https://example.test/a%2Fb/微積分';
    const cloud = await createSeededCollection(id);

    const changes = await new Promise((onChanges, onError) =>
      onTestFinished(cloud.subscribe({ onChanges, onError, onDisconnect: () => undefined })),
    );

    expect([...changes.documents.keys()]).toEqual([id]);
  });
});
