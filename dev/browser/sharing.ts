import {
  sanitizeFileName,
  type SharedFile,
  type Sharing,
  type SharingServices,
} from '@/device/sharing';
import { deviceCalendar } from './deviceCalendar';
import { getScene } from './scene';
import { showSystemToast } from './systemToast';

function getFileUrl(file: SharedFile): string {
  if ('uri' in file) return file.uri;
  if ('base64' in file) return `data:${file.mimeType};base64,${file.base64}`;
  return URL.createObjectURL(new Blob([file.text], { type: file.mimeType }));
}

function downloadFile(file: SharedFile): void {
  const link = document.createElement('a');
  link.href = getFileUrl(file);
  link.download = sanitizeFileName(file.name);
  link.click();
}

/** Files are downloaded. Shared text appears as a system toast. */
const sharing: Sharing = {
  shareText(text) {
    showSystemToast(`Share\n${text}`);
    return Promise.resolve();
  },

  shareFiles(files) {
    files.forEach(downloadFile);
    return Promise.resolve();
  },

  saveFile(file) {
    const needsPermission = file.mimeType.startsWith('image/');
    if (needsPermission && getScene('permission') === 'denied') return Promise.resolve('denied');
    downloadFile(file);
    return Promise.resolve('saved');
  },

  async captureView(view, pixelSize) {
    const { toPng } = await import('html-to-image');
    // In react-native-web, a view's ref is its DOM element.
    const dataUrl = await toPng(
      view as unknown as HTMLElement,
      pixelSize && { canvasWidth: pixelSize.width, canvasHeight: pixelSize.height, pixelRatio: 1 },
    );
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },
};

export const sharingServices: SharingServices = { deviceCalendar, sharing };
