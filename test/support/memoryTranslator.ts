import { vi } from 'vitest';

/** Translates `text` to `<language>:<text>`. */
export function createMemoryTranslator() {
  const models = new Set();
  return {
    models,
    isModelDownloaded: async language => models.has(language),
    async downloadModel(language, onProgress) {
      onProgress(0.5);
      models.add(language);
    },
    deleteModel: async language => void models.delete(language),
    translateText: vi.fn(async (text, _sourceLanguage, language) => `${language}:${text}`),
  };
}
