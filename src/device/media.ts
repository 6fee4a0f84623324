import type { Instant, Interval } from '@nextbell/contract';

/** A file to store. `extension` has no dot, e.g. `jpg` or `pdf`. */
export type MediaSource = ({ uri: string } | { base64: string }) & { extension: string };

/** Files that stay on this phone: class photos, leave attachments and downloaded documents. */
export interface MediaStore {
  /** Stores a copy and returns its id, which is also a valid file name. Throws `storage-failed`. */
  save(source: MediaSource): Promise<string>;
  /** Null if the file is missing. Never persist the URI: iOS moves the app's directory on update. */
  get(id: string, format?: 'uri' | 'base64'): Promise<string | null>;
  /** Does nothing if the file is missing. */
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** A temporary, upright JPEG. Pass `uri` to `MediaStore.save` to keep it. */
export interface ScaledPhoto extends ImageSize {
  uri: string;
}

/** `unavailable`: the phone has no camera, or the chosen file is not a readable image. */
export type PhotoResult = ScaledPhoto | 'cancelled' | 'denied' | 'unavailable';

export interface LibraryPhoto {
  /** Stable across launches. */
  id: string;
  /** Accepted by `Image` and `scalePhoto`. */
  uri: string;
  takenAt: Instant;
}

export interface LibraryListing {
  photos: LibraryPhoto[];
  /** True if the system reports that only selected photos are accessible. */
  isLimited: boolean;
}

/** `maxSize` is the limit in pixels of a photo's longer side. Permission is requested as needed. */
export interface PhotoService {
  takePhoto(maxSize: number): Promise<PhotoResult>;
  pickPhoto(maxSize: number): Promise<PhotoResult>;
  /** Rejects if `uri` is not a readable image. */
  scalePhoto(uri: string, maxSize: number): Promise<ScaledPhoto>;
  listLibraryPhotos(takenDuring: Interval): Promise<LibraryListing | 'denied'>;
}

export interface MediaServices {
  mediaStore: MediaStore;
  photos: PhotoService;
}

/** Keeps the aspect ratio, and never enlarges. */
export function limitImageSize({ width, height }: ImageSize, maxSize: number): ImageSize {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
