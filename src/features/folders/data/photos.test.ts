import { MINUTE_MS } from '@nextbell/contract';
import { beforeEach, expect, test, vi } from 'vitest';
import { launchWithOwner } from '../../../../test/support/localRuntime';
import { createTestPhone } from '../../../../test/support/runtime';
import { listPhotos } from '../model/photo';
import { importPhotos } from './importPhotos';
import { photoContribution } from './photoContribution';
import { patchPhoto, photosRecord, purgeDeletedPhotos } from './photos';

let runtime;
let mediaStore;

beforeEach(async () => {
  runtime = await launchWithOwner(createTestPhone());
  mediaStore = runtime.device.mediaStore;
  runtime.device.photos = {
    async scalePhoto(uri, maxSize) {
      if (uri === 'unreadable') throw new Error('Decoding failed');
      return { uri, width: maxSize, height: maxSize };
    },
  };
});

const listStoredPhotos = () => listPhotos(runtime.records.get(photosRecord));

function importUris(...uris) {
  const photos = uris.map(uri => ({ id: uri, uri, takenAt: 0 }));
  return importPhotos(runtime, [{ meeting: { course: { id: '115-1:0101' } }, photos }]);
}

test('an unreadable photo does not stop an import', async () => {
  expect(await importUris('first', 'unreadable', 'last')).toEqual({
    importedCount: 2,
    unreadableCount: 1,
  });
});

test('a full disk keeps the earlier photos and leaves no orphaned file', async () => {
  mediaStore.capacity = 3;

  await expect(importUris('first', 'second')).rejects.toMatchObject({ code: 'storage-failed' });

  const [photo] = listStoredPhotos();
  expect([...mediaStore.files.keys()]).toEqual([photo.id, photo.thumbnailId]);
});

test('a failed record write removes the files', async () => {
  vi.spyOn(runtime.device.storage, 'setMany').mockRejectedValue(new Error('ENOSPC'));

  await expect(importUris('first')).rejects.toMatchObject({ code: 'storage-failed' });

  expect(mediaStore.files.size).toBe(0);
});

test.each([
  [0, 2],
  [MINUTE_MS, 0],
])('a purge %i ms after a deletion leaves %i files', async (delayMs, expectedCount) => {
  await importUris('first');
  await patchPhoto(runtime, listStoredPhotos()[0].id, { deletedAt: runtime.device.clock.now });
  runtime.device.clock.now += delayMs;

  await purgeDeletedPhotos(runtime);

  expect(mediaStore.files.size).toBe(expectedCount);
});

test('the local data lists the full-size files', async () => {
  await importUris('first');

  expect(photoContribution.localData.listItems(runtime.records)).toMatchObject([
    { label: '1 photo', mediaIds: [listStoredPhotos()[0].id] },
  ]);
});
