import { activateLanguage, type LanguagePack } from '@/shared/i18n/activeLanguage';
import type { Language } from '@/shared/i18n/languages';

const packLoaders: Record<Language, () => Promise<LanguagePack>> = {
  en: () => import('./en'),
  es: () => import('./es'),
  id: () => import('./id'),
  ja: () => import('./ja'),
  ko: () => import('./ko'),
  th: () => import('./th'),
  vi: () => import('./vi'),
  'zh-Hans': () => import('./zh-Hans'),
  'zh-Hant': () => import('./zh-Hant'),
};

export async function applyLanguage(language: Language): Promise<void> {
  await activateLanguage(language, await packLoaders[language]());
}
