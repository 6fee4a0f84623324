/** On-device machine translation. Languages are ISO 639-1 codes. */
export interface Translator {
  isModelDownloaded(language: string): Promise<boolean>;
  /** `onProgress` receives a fraction from 0 to 1. */
  downloadModel(language: string, onProgress: (fraction: number) => void): Promise<void>;
  deleteModel(language: string): Promise<void>;
  /** Rejects unless the models of both languages are downloaded. Line breaks are not preserved. */
  translateText(text: string, sourceLanguage: string, targetLanguage: string): Promise<string>;
}

export interface TranslationServices {
  translator: Translator;
}
