import type { TranslationServices } from '../translation';

export const translationServices: TranslationServices = {};
