import type { TranslationServices, Translator } from '@/device/translation';

const STORAGE_PREFIX = 'dev.translationModel.';
const DOWNLOAD_STEP_COUNT = 8;
const DOWNLOAD_STEP_MS = 100;

function hasModel(language: string): boolean {
  return localStorage.getItem(STORAGE_PREFIX + language) !== null;
}

/** Simulates downloads, and replaces glossary terms with English whatever the target language. */
const translator: Translator = {
  isModelDownloaded: language => Promise.resolve(hasModel(language)),

  async downloadModel(language, onProgress) {
    for (let step = 1; step <= DOWNLOAD_STEP_COUNT; step++) {
      await new Promise(resolve => setTimeout(resolve, DOWNLOAD_STEP_MS));
      if (!navigator.onLine) throw new Error(`Download of model ${language} was interrupted`);
      onProgress(step / DOWNLOAD_STEP_COUNT);
    }
    localStorage.setItem(STORAGE_PREFIX + language, 'downloaded');
  },

  deleteModel(language) {
    localStorage.removeItem(STORAGE_PREFIX + language);
    return Promise.resolve();
  },

  async translateText(text, sourceLanguage, targetLanguage) {
    if (!hasModel(sourceLanguage) || !hasModel(targetLanguage)) {
      throw new Error(`Model ${sourceLanguage} or ${targetLanguage} is not downloaded`);
    }
    const { replaceGlossaryTerms } = await import('./glossary');
    return replaceGlossaryTerms(text);
  },
};

export const translationServices: TranslationServices = { translator };
