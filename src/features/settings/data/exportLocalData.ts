import { toSchoolDate } from '@nextbell/contract';
import type { SharedFile } from '@/device/sharing';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { LocalData } from '@/shared/schedule/contribution';

const MIME_TYPE_BY_EXTENSION: Partial<Record<string, string>> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

function getMimeType(mediaId: string): string {
  return MIME_TYPE_BY_EXTENSION[mediaId.split('.').at(-1) ?? ''] ?? 'application/octet-stream';
}

/** Shares one JSON file with every entry's value, and the files that the entries refer to. */
export async function exportLocalData(
  { device }: Runtime,
  entries: readonly LocalData[],
): Promise<void> {
  const now = device.clock.getNow();
  const data = Object.fromEntries(entries.map(({ key, value }) => [key, value]));
  const files: SharedFile[] = [
    {
      name: `nextbell-${toSchoolDate(now)}.json`,
      mimeType: 'application/json',
      text: JSON.stringify({ version: 1, exportedAt: now, data }, null, 2),
    },
  ];
  for (const mediaId of new Set(entries.flatMap(entry => entry.mediaIds ?? []))) {
    const uri = await device.mediaStore.get(mediaId);
    if (uri !== null) files.push({ name: mediaId, mimeType: getMimeType(mediaId), uri });
  }
  await device.sharing.shareFiles(files);
}
