export const LANGUAGES = ['zh-Hant', 'zh-Hans', 'en', 'ja', 'ko', 'vi', 'id', 'th', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
  en: 'English',
  ja: '日本語',
  ko: '한국어',
  vi: 'Tiếng Việt',
  id: 'Bahasa Indonesia',
  th: 'ไทย',
  es: 'Español',
};

const SIMPLIFIED_CHINESE_SUBTAGS = ['hans', 'cn', 'sg', 'my'];

function findLanguage(languageTag: string): Language | undefined {
  const [primary, scriptOrRegion = ''] = languageTag.toLowerCase().split(/[-_]/);
  if (primary === 'zh') {
    return SIMPLIFIED_CHINESE_SUBTAGS.includes(scriptOrRegion) ? 'zh-Hans' : 'zh-Hant';
  }
  // Older Android versions report Indonesian by its withdrawn code.
  if (primary === 'in') return 'id';
  return LANGUAGES.find(language => language === primary);
}

export function resolveLanguage(preferredTags: readonly string[]): Language {
  return preferredTags.map(findLanguage).find(Boolean) ?? 'en';
}
