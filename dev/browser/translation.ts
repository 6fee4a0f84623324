import type { TranslationServices } from '@/device/translation';

export const translationServices: TranslationServices = {};
