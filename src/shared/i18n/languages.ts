export const LANGUAGES = ['zh-Hant', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  'zh-Hant': '繁體中文',
  en: 'English',
};

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split(/[-_]/)[0];
}

export function resolveLanguage(preferredTags: readonly string[]): Language {
  const matches = preferredTags.flatMap(tag =>
    LANGUAGES.filter(language => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return matches[0] ?? 'en';
}
