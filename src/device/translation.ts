export type TranslationServices = object;
