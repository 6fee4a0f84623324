import { expect, test } from 'vitest';
import { createMemoryMediaStore } from '../../../../test/support/memoryMediaStore';
import { chooseAttachment } from './attachments';

// The memory store uses a URI's text as the file's content.
const createPhoto = size => ({ uri: 'x'.repeat(size * size), width: size, height: size });

test('a photo is shrunk until it fits 3 MB, leaving one file', async () => {
  const mediaStore = createMemoryMediaStore();
  const photos = {
    pickPhoto: async size => createPhoto(size),
    scalePhoto: async (_, size) => createPhoto(size),
  };

  const attachment = await chooseAttachment({ mediaStore, photos }, 'photo');

  expect(attachment.byteCount).toBeLessThanOrEqual(3_000_000);
  expect([...mediaStore.files.keys()]).toEqual([attachment.mediaId]);
});

test.each([
  ['tooLarge', '%PDF-'.padEnd(3_000_001)],
  ['notPdf', 'plain text'],
  ['notPdf', ''],
])('a file is rejected as %s and not kept', async (expected, content) => {
  const mediaStore = createMemoryMediaStore();
  const pdf = { pickFile: async () => ({ uri: content, name: 'a.pdf', byteCount: null }) };

  expect(await chooseAttachment({ mediaStore, pdf }, 'pdf')).toBe(expected);
  expect(mediaStore.files.size).toBe(0);
});
