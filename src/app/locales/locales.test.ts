import { expect, test } from 'vitest';
import { LANGUAGES } from '@/shared/i18n/languages';
import { translation as english } from './en';

/** Maps each key, singular forms aside, to the sorted placeholders of its text. */
function listPlaceholders(node, prefix = '') {
  return Object.entries(node)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, [...new Set(value.match(/{{\w+}}/g))].sort()]]
        : listPlaceholders(value, `${prefix}${key}.`),
    );
}

test.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s has the keys and placeholders of English',
  async language => {
    const { translation } = await import(/* @vite-ignore */ `./${language}`);

    expect(Object.fromEntries(listPlaceholders(translation))).toEqual(
      Object.fromEntries(listPlaceholders(english)),
    );
  },
);
