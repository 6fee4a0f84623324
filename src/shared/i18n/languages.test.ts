import { expect, test } from 'vitest';
import { LANGUAGES, resolveLanguage } from './languages';

test.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh_CN', 'zh-Hans'],
  ['zh-SG', 'zh-Hans'],
  ['zh-Hans-TW', 'zh-Hans'],
  ['es-419', 'es'],
  ['JA-jp', 'ja'],
  ['in-ID', 'id'],
])('the phone language %s selects %s', (tag, language) => {
  expect(resolveLanguage([tag])).toBe(language);
});

test.each(LANGUAGES)('%s selects itself', language => {
  expect(resolveLanguage([language])).toBe(language);
});

test('the first supported language of the phone wins', () => {
  expect(resolveLanguage(['fr-FR', 'th-TH', 'en-US'])).toBe('th');
});

test('English is used when no language of the phone is supported', () => {
  expect(resolveLanguage(['fr-FR'])).toBe('en');
});
