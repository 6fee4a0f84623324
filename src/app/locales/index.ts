import { activateLanguage, type LanguagePack } from '@/shared/i18n/activeLanguage';
import type { Language } from '@/shared/i18n/languages';

const packLoaders: Record<Language, () => Promise<LanguagePack>> = {
  en: () => import('./en'),
  'zh-Hant': () => import('./zh-Hant'),
};

export async function applyLanguage(language: Language): Promise<void> {
  await activateLanguage(language, await packLoaders[language]());
}
