import { expect } from 'vitest';
import { signOut } from '@/features/auth/data/session';
import { test } from '../../../../test/support/signedInTest';
import { downloadDocument, loadDocumentUri } from './savedDocuments';

test('a new download replaces the saved file', async ({ runtime }) => {
  await downloadDocument(runtime, 'certificate');

  const mediaId = await downloadDocument(runtime, 'certificate');

  expect([...runtime.device.mediaStore.files.keys()]).toEqual([mediaId]);
});

test('a failed download keeps the saved file', async ({ backend, runtime }) => {
  const savedUri = await loadDocumentUri(runtime, 'certificate');
  await backend.school.configure({ fault: 'down' });

  await expect(downloadDocument(runtime, 'certificate')).rejects.toMatchObject({
    code: 'school-unreachable',
  });

  expect(await loadDocumentUri(runtime, 'certificate')).toBe(savedUri);
});

test('sign-out deletes the saved files', async ({ runtime }) => {
  await downloadDocument(runtime, 'transcript');

  await signOut(runtime);

  expect(runtime.device.mediaStore.files.size).toBe(0);
});
