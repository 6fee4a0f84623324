import type { Interval } from '@nextbell/contract';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import {
  limitImageSize,
  type LibraryPhoto,
  type PhotoResult,
  type PhotoService,
  type ScaledPhoto,
} from '../media';
import { removePath } from './files';
import { getPlatformPermission } from './platformPermissions';
import { moveToTemporaryDirectory } from './temporaryFiles';

const JPEG_QUALITY = 0.8;
const LIBRARY_PAGE_SIZE = 500;

async function scalePhoto(sourceUri: string, maxSize: number): Promise<ScaledPhoto> {
  const size = await Image.getSize(sourceUri);
  const { uri, width, height } = await ImageEditor.cropImage(sourceUri, {
    offset: { x: 0, y: 0 },
    size,
    displaySize: limitImageSize(size, maxSize),
    format: 'jpeg',
    quality: JPEG_QUALITY,
  });
  return { uri: await moveToTemporaryDirectory(uri, 'jpg'), width, height };
}

/** The picker's own scaling keeps PNG and HEIC files in their format, so it is not used. */
async function toPhotoResult(response: ImagePickerResponse, maxSize: number): Promise<PhotoResult> {
  if (response.didCancel) return 'cancelled';
  if (response.errorCode === 'permission') return 'denied';
  const uri = response.assets?.[0]?.uri;
  if (!uri) return 'unavailable';
  const result = await scalePhoto(uri, maxSize).catch(() => 'unavailable' as const);
  // The picker returns its own full-size copy, and never deletes it.
  await removePath(uri);
  return result;
}

async function readLibrary(interval: Interval, cursor?: string): Promise<LibraryPhoto[]> {
  const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
    assetType: 'Photos',
    first: LIBRARY_PAGE_SIZE,
    after: cursor,
    // The library excludes `fromTime` and includes `toTime`.
    fromTime: interval.start - 1,
    toTime: interval.end - 1,
  });
  const page = edges.map(({ node }) => ({
    id: node.id,
    uri: node.image.uri,
    takenAt: Math.round(node.timestamp * 1000),
  }));
  if (!pageInfo.has_next_page || !pageInfo.end_cursor) return page;
  return [...page, ...(await readLibrary(interval, pageInfo.end_cursor))];
}

export const photos: PhotoService = {
  scalePhoto,

  async takePhoto(maxSize) {
    // The picker does not ask on Android when the manifest declares the camera permission.
    const status = await request(getPlatformPermission('camera'));
    if (status === RESULTS.UNAVAILABLE) return 'unavailable';
    if (status !== RESULTS.GRANTED) return 'denied';
    return toPhotoResult(await launchCamera({ mediaType: 'photo' }), maxSize);
  },

  async pickPhoto(maxSize) {
    return toPhotoResult(await launchImageLibrary({ mediaType: 'photo' }), maxSize);
  },

  async listLibraryPhotos(takenDuring) {
    const status = await request(getPlatformPermission('photos'));
    if (status !== RESULTS.GRANTED && status !== RESULTS.LIMITED) return 'denied';
    return { photos: await readLibrary(takenDuring), isLimited: status === RESULTS.LIMITED };
  },
};
