import type { Runtime } from '@/shared/runtime/createRuntime';
import type { ImportGroup } from '../model/filing';
import { MAX_PHOTO_SIZE, savePhoto } from './photos';

export interface ImportResult {
  importedCount: number;
  /** E.g. photos that exist only in the cloud while the phone is offline. */
  unreadableCount: number;
}

/** Imports one photo at a time. Rejects at the first failed write, and keeps the earlier photos. */
export async function importPhotos(runtime: Runtime, groups: ImportGroup[]): Promise<ImportResult> {
  const result = { importedCount: 0, unreadableCount: 0 };
  for (const { meeting, photos } of groups) {
    for (const { id, uri, takenAt } of photos) {
      const image = await runtime.device.photos.scalePhoto(uri, MAX_PHOTO_SIZE).catch(() => null);
      if (image) {
        await savePhoto(runtime, image, { courseId: meeting.course.id, takenAt, libraryId: id });
        result.importedCount++;
      } else {
        result.unreadableCount++;
      }
    }
  }
  return result;
}
