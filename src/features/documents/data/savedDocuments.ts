import { AppError, instantSchema } from '@nextbell/contract';
import { getDocumentCall, type DocumentKind } from '@nextbell/contract/documents';
import * as z from 'zod/mini';
import { getBase64ByteCount } from '@/shared/fileSize';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { RecordDefinition } from '@/shared/storage/record';

const savedDocumentSchema = z.nullable(
  z.object({ mediaId: z.string(), byteCount: z.int(), fetchedAt: instantSchema }),
);

export function getSavedDocumentRecord(
  kind: DocumentKind,
): RecordDefinition<z.infer<typeof savedDocumentSchema>> {
  return { key: `document/${kind}`, version: 1, schema: savedDocumentSchema, initialValue: null };
}

/** Replaces the saved copy, but only once the new one is stored. Returns its media id. */
export async function downloadDocument(
  { api, device, records }: Runtime,
  kind: DocumentKind,
): Promise<string> {
  const { clock, mediaStore } = device;
  const record = getSavedDocumentRecord(kind);
  const { base64 } = await api.call(getDocumentCall, { kind });
  const previous = await records.load(record);
  const mediaId = await mediaStore.save({ base64, extension: 'pdf' });
  try {
    await records.update(record, () => ({
      mediaId,
      byteCount: getBase64ByteCount(base64),
      fetchedAt: Math.floor(clock.getNow()),
    }));
  } catch (error) {
    // This also covers a sign-out during the download, after which no file may remain.
    await mediaStore.remove(mediaId);
    throw error;
  }
  if (previous) await mediaStore.remove(previous.mediaId);
  return mediaId;
}

/** The URI of the saved copy. Downloads the document if there is none. */
export async function loadDocumentUri(runtime: Runtime, kind: DocumentKind): Promise<string> {
  const { mediaStore } = runtime.device;
  const saved = await runtime.records.load(getSavedDocumentRecord(kind));
  const savedUri = saved && (await mediaStore.get(saved.mediaId));
  const uri = savedUri ?? (await mediaStore.get(await downloadDocument(runtime, kind)));
  if (uri === null) throw new AppError('storage-failed', `The downloaded ${kind} is missing`);
  return uri;
}
