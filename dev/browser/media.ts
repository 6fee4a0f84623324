import { AppError, isInInterval } from '@nextbell/contract';
import { clear, createStore, del, get, set } from 'idb-keyval';
import { nanoid } from 'nanoid/non-secure';
import {
  limitImageSize,
  type MediaServices,
  type MediaSource,
  type MediaStore,
  type PhotoResult,
  type PhotoService,
  type ScaledPhoto,
} from '@/device/media';
import { getScene } from './scene';

const JPEG_QUALITY = 0.8;
const MIME_TYPES: Partial<Record<string, string>> = {
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
};

const blobStore = createStore('dev.media', 'files');

async function readBlob(source: MediaSource): Promise<Blob> {
  const mimeType = MIME_TYPES[source.extension] ?? 'application/octet-stream';
  const uri = 'uri' in source ? source.uri : `data:${mimeType};base64,${source.base64}`;
  return (await fetch(uri)).blob();
}

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

const mediaStore: MediaStore = {
  async save(source) {
    const id = `${nanoid()}.${source.extension}`;
    try {
      await set(id, await readBlob(source), blobStore);
    } catch {
      throw new AppError('storage-failed', `Writing media file ${id} failed`);
    }
    return id;
  },
  async get(id, format = 'uri') {
    const blob = await get<Blob>(id, blobStore);
    if (!blob) return null;
    return format === 'uri' ? URL.createObjectURL(blob) : encodeBase64(blob);
  },
  remove: id => del(id, blobStore),
  clear: () => clear(blobStore),
};

function chooseImageFiles(attributes: { multiple?: boolean; capture?: string }): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', ...attributes });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function scalePhoto(uri: string, maxSize: number): Promise<ScaledPhoto> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const size = limitImageSize(bitmap, maxSize);
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
  return { uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY), ...size };
}

async function toPhotoResult([file]: File[], maxSize: number): Promise<PhotoResult> {
  if (!file) return 'cancelled';
  return scalePhoto(URL.createObjectURL(file), maxSize).catch(() => 'unavailable' as const);
}

/** The file chooser is both the camera and the library. A file's modification time is its `takenAt`. */
const photos: PhotoService = {
  scalePhoto,
  pickPhoto: async maxSize => toPhotoResult(await chooseImageFiles({}), maxSize),
  async takePhoto(maxSize) {
    if (getScene('permission') === 'denied') return 'denied';
    return toPhotoResult(await chooseImageFiles({ capture: 'environment' }), maxSize);
  },
  async listLibraryPhotos(takenDuring) {
    if (getScene('permission') === 'denied') return 'denied';
    const files = await chooseImageFiles({ multiple: true });
    return {
      isLimited: false,
      photos: files
        .filter(file => isInInterval(file.lastModified, takenDuring))
        .map(file => ({
          id: `${file.name}/${file.lastModified}`,
          uri: URL.createObjectURL(file),
          takenAt: file.lastModified,
        })),
    };
  },
};

export const mediaServices: MediaServices = { mediaStore, photos };
