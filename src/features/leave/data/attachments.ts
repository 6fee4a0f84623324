import { MAX_ATTACHMENT_BYTES } from '@nextbell/contract/leave';
import { PDF_MIME_TYPE } from '@/device/documents';
import type { ScaledPhoto } from '@/device/media';
import type { DeviceServices } from '@/device/types';
import { getBase64ByteCount } from '@/shared/fileSize';
import type { Attachment } from '../model/draft';

/** Keeps a photographed certificate legible, and usually fits the limit at once. */
const INITIAL_PHOTO_SIZE = 2400;
const SHRINK_FACTOR = 0.7;
/** `%PDF-` in base64. */
const PDF_SIGNATURE = 'JVBERi0';

export const ATTACHMENT_SOURCES = ['camera', 'photo', 'pdf'] as const;
export type AttachmentSource = (typeof ATTACHMENT_SOURCES)[number];
export type AttachmentFailure = 'denied' | 'unavailable' | 'tooLarge' | 'notPdf';
type AttachmentResult = Attachment | AttachmentFailure | 'cancelled';

async function storePhoto(device: DeviceServices, photo: ScaledPhoto): Promise<Attachment> {
  const { mediaStore, photos } = device;
  const mediaId = await mediaStore.save({ uri: photo.uri, extension: 'jpg' });
  const byteCount = getBase64ByteCount((await mediaStore.get(mediaId, 'base64')) ?? '');
  if (byteCount <= MAX_ATTACHMENT_BYTES)
    return { mediaId, mimeType: 'image/jpeg', name: '', byteCount };

  await mediaStore.remove(mediaId);
  const smallerSize = Math.floor(Math.max(photo.width, photo.height) * SHRINK_FACTOR);
  return storePhoto(device, await photos.scalePhoto(photo.uri, smallerSize));
}

async function choosePdf({ mediaStore, pdf }: DeviceServices): Promise<AttachmentResult> {
  const file = await pdf.pickFile();
  if (file === 'cancelled') return file;
  if ((file.byteCount ?? 0) > MAX_ATTACHMENT_BYTES) return 'tooLarge';

  const mediaId = await mediaStore.save({ uri: file.uri, extension: 'pdf' });
  const base64 = (await mediaStore.get(mediaId, 'base64')) ?? '';
  const byteCount = getBase64ByteCount(base64);
  const isPdf = base64.startsWith(PDF_SIGNATURE);
  if (isPdf && byteCount <= MAX_ATTACHMENT_BYTES)
    return { mediaId, mimeType: PDF_MIME_TYPE, name: file.name, byteCount };

  await mediaStore.remove(mediaId);
  return isPdf ? 'tooLarge' : 'notPdf';
}

/** Lets the student choose a file, and stores it. A photo is shrunk until it fits. */
export async function chooseAttachment(
  device: DeviceServices,
  source: AttachmentSource,
): Promise<AttachmentResult> {
  if (source === 'pdf') return choosePdf(device);
  const photo =
    source === 'camera'
      ? await device.photos.takePhoto(INITIAL_PHOTO_SIZE)
      : await device.photos.pickPhoto(INITIAL_PHOTO_SIZE);
  return typeof photo === 'string' ? photo : storePhoto(device, photo);
}
