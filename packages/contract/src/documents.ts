import * as z from 'zod/mini';
import { defineCall } from './call';

export const DOCUMENT_KINDS = ['certificate', 'transcript', 'confirmation'] as const;
const documentKindSchema = z.enum(DOCUMENT_KINDS);
export type DocumentKind = z.infer<typeof documentKindSchema>;

/** Returns the school's own PDF, unchanged. */
export const getDocumentCall = defineCall({
  name: 'getDocument',
  endpoint: 'personal',
  input: z.object({ kind: documentKindSchema }),
  output: z.object({ base64: z.string() }),
});
