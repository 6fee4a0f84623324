import { AppError } from '@nextbell/contract';

/** A `MediaStore` in memory. Assign `capacity`, a file count, to simulate a full disk. */
export function createMemoryMediaStore() {
  const files = new Map();
  let saveCount = 0;
  const store = {
    files,
    capacity: Infinity,
    async save(source) {
      if (files.size >= store.capacity) {
        throw new AppError('storage-failed', `The capacity of ${store.capacity} files is reached`);
      }
      const id = `media-${++saveCount}.${source.extension}`;
      // A URI cannot be read here, so its text is used as the file's content.
      files.set(id, source.base64 ?? Buffer.from(source.uri).toString('base64'));
      return id;
    },
    async get(id, format = 'uri') {
      if (!files.has(id)) return null;
      return format === 'uri' ? `memory://${id}` : files.get(id);
    },
    remove: async id => void files.delete(id),
    clear: async () => files.clear(),
  };
  return store;
}
