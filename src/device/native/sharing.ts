import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PixelRatio, Platform, Share as TextShare } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import FileShare from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { sanitizeFileName, type SharedFile, type Sharing, type SharingServices } from '../sharing';
import { deviceCalendar } from './deviceCalendar';
import { toFileUrl } from './files';
import { resetTemporaryDirectory } from './temporaryFiles';

/** Android 10, from which an app adds to shared storage without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

/** Returns the paths of the copies. The previous export's copies are deleted. */
async function writeTemporaryFiles(files: SharedFile[]): Promise<string[]> {
  const exportDirectory = await resetTemporaryDirectory('export');

  const paths: string[] = [];
  for (const [index, file] of files.entries()) {
    // One directory per file, because two files can have the same name.
    await FileSystem.mkdir(`${exportDirectory}/${index}`);
    const path = `${exportDirectory}/${index}/${sanitizeFileName(file.name)}`;
    if ('text' in file) await FileSystem.writeFile(path, file.text, 'utf8');
    else if ('base64' in file) await FileSystem.writeFile(path, file.base64, 'base64');
    else await FileSystem.cp(file.uri, path);
    paths.push(path);
  }
  return paths;
}

async function requestSavePermission(isImage: boolean): Promise<boolean> {
  if (Platform.OS === 'android') {
    if (Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
    return (await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE)) === RESULTS.GRANTED;
  }
  if (!isImage) return true;
  // Add-only access is not enough: `saveAsset` reads the new photo back, and fails if it cannot.
  const status = await request(PERMISSIONS.IOS.PHOTO_LIBRARY);
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

const sharing: Sharing = {
  async shareText(text) {
    await TextShare.share({ message: text });
  },

  async shareFiles(files) {
    const paths = await writeTemporaryFiles(files);
    const hasMixedTypes = new Set(files.map(file => file.mimeType)).size > 1;
    await FileShare.open({
      urls: paths.map(toFileUrl),
      type: hasMixedTypes ? '*/*' : files[0]?.mimeType,
      failOnCancel: false,
    });
  },

  async saveFile(file) {
    const isImage = file.mimeType.startsWith('image/');
    if (!(await requestSavePermission(isImage))) return 'denied';
    const [path = ''] = await writeTemporaryFiles([file]);
    if (isImage) {
      await CameraRoll.saveAsset(toFileUrl(path), { type: 'photo' });
      return 'saved';
    }
    if (Platform.OS === 'android') {
      await FileSystem.cpExternal(path, sanitizeFileName(file.name), 'downloads');
      return 'saved';
    }
    const { success } = await FileShare.open({
      urls: [toFileUrl(path)],
      saveToFiles: true,
      failOnCancel: false,
    });
    return success ? 'saved' : 'cancelled';
  },

  captureView(view, pixelSize) {
    // The library takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const size = pixelSize && {
      width: pixelSize.width / pixelsPerUnit,
      height: pixelSize.height / pixelsPerUnit,
    };
    return captureRef(view, { format: 'png', result: 'base64', ...size });
  },
};

export const sharingServices: SharingServices = { deviceCalendar, sharing };
