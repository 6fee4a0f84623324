import type { Locale } from 'date-fns';
import i18next from 'i18next';
import type { Language } from './languages';

export interface LanguagePack {
  translation: object;
  dateLocale: Locale;
}

let activePack: LanguagePack | undefined;

export function getDateLocale(): Locale | undefined {
  return activePack?.dateLocale;
}

export async function activateLanguage(language: Language, pack: LanguagePack): Promise<void> {
  if (pack.translation === activePack?.translation) return;
  activePack = pack;
  if (i18next.isInitialized) {
    i18next.addResourceBundle(language, 'translation', pack.translation);
    await i18next.changeLanguage(language);
    return;
  }
  await i18next.init({
    lng: language,
    resources: { [language]: { translation: pack.translation } },
    fallbackLng: false,
    // Stated, so that i18next does not guess the separators on every call.
    keySeparator: '.',
    nsSeparator: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
}
