/** The language of school content. */
export const SOURCE_LANGUAGE = 'zh';

/** The ISO 639-1 code of the BCP 47 tag `appLanguage`, or null if it is Chinese. */
export function getTargetLanguage(appLanguage: string): string | null {
  const [language = SOURCE_LANGUAGE] = appLanguage.split('-');
  return language === SOURCE_LANGUAGE ? null : language;
}

export function containsChinese(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}

/** The app's Japanese texts have Chinese characters too, and differ from Chinese by their kana. */
export function needsTranslation(text: string, targetLanguage: string): boolean {
  const isJapanese =
    targetLanguage === 'ja' && /[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text);
  return containsChinese(text) && !isJapanese;
}
