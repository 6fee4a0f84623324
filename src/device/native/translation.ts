import TextTranslation from '@nextbell/text-translation';
import type { TranslationServices, Translator } from '../translation';
import { pollProgress } from './pollProgress';

/** ML Kit includes this model, and can neither download nor delete it. */
const BUILT_IN_LANGUAGE = 'en';

const translator: Translator = {
  async isModelDownloaded(language) {
    return language === BUILT_IN_LANGUAGE || (await TextTranslation.isModelDownloaded(language));
  },

  downloadModel(language, onProgress) {
    return pollProgress(TextTranslation.downloadModel(language), TextTranslation, onProgress);
  },

  async deleteModel(language) {
    if (language !== BUILT_IN_LANGUAGE) await TextTranslation.deleteModel(language);
  },

  translateText(text, sourceLanguage, targetLanguage) {
    return TextTranslation.translateText(text, sourceLanguage, targetLanguage);
  },
};

export const translationServices: TranslationServices = { translator };
