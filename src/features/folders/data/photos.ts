import { MINUTE_MS } from '@nextbell/contract';
import { useMemo } from 'react';
import type { ScaledPhoto } from '@/device/media';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { removeMember, setMember } from '@/shared/storage/mapMembers';
import { defineMapRecord } from '@/shared/storage/mapRecord';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { listPhotos, photoSchema, type Photo } from '../model/photo';

/** In pixels. Keeps handwriting on a board legible from the back of a room. */
export const MAX_PHOTO_SIZE = 2560;
const THUMBNAIL_SIZE = 480;
/** Longer than the toast that offers Undo. */
const PURGE_DELAY_MS = MINUTE_MS;

export const photosRecord = defineMapRecord({
  key: 'photos',
  version: 1,
  memberSchema: photoSchema,
});

/** Newest first. Undefined until loaded. */
export function usePhotos(): Photo[] | undefined {
  const photoById = useRecordEntry(photosRecord)?.value;
  return useMemo(() => photoById && listPhotos(photoById), [photoById]);
}

export async function purgeDeletedPhotos({ records, device }: Runtime): Promise<void> {
  for (const { id, thumbnailId, deletedAt } of (await records.load(photosRecord)).values()) {
    if (deletedAt === null || device.clock.getNow() - deletedAt < PURGE_DELAY_MS) continue;
    await device.mediaStore.remove(id);
    await device.mediaStore.remove(thumbnailId);
    await removeMember(records, photosRecord, id);
  }
}

/** Stores the image, its thumbnail and its record, or none of them. */
export async function savePhoto(
  runtime: Runtime,
  { uri, width, height }: ScaledPhoto,
  fields: Pick<Photo, 'courseId' | 'takenAt' | 'libraryId'>,
): Promise<void> {
  const { mediaStore, photos } = runtime.device;
  const savedIds: string[] = [];

  async function saveJpeg(jpegUri: string): Promise<string> {
    const id = await mediaStore.save({ uri: jpegUri, extension: 'jpg' });
    savedIds.push(id);
    return id;
  }

  await purgeDeletedPhotos(runtime);
  try {
    const id = await saveJpeg(uri);
    const thumbnailId = await saveJpeg((await photos.scalePhoto(uri, THUMBNAIL_SIZE)).uri);
    const photo = { ...fields, id, thumbnailId, width, height, deletedAt: null };
    await setMember(runtime.records, photosRecord, photo);
  } catch (error) {
    await Promise.allSettled(savedIds.map(id => mediaStore.remove(id)));
    throw error;
  }
}

/** Does nothing if the photo has been purged. */
export function patchPhoto(
  { records }: Runtime,
  id: string,
  fields: Partial<Pick<Photo, 'courseId' | 'deletedAt'>>,
): Promise<void> {
  return records.update(photosRecord, photoById => {
    const photo = photoById.get(id);
    return photo ? new Map(photoById).set(id, { ...photo, ...fields }) : photoById;
  });
}
