import { Converter, type ConverterFunction } from 'opencc-js/t2cn';

const HAN_PATTERN = /\p{Script=Han}/gu;
const LATIN_DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
/** `+` and `#` are kept, because they distinguish C, C++ and C#. */
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}+#]+/u;

let convertToSimplified: ConverterFunction | undefined;
const simplifiedByCharacter = new Map<string, string>();

/** Ignores neighboring characters, so that a query and a text containing it fold identically. */
function simplifyCharacter(character: string): string {
  convertToSimplified ??= Converter({ from: 'tw', to: 'cn' });
  const simplified = simplifiedByCharacter.get(character) ?? convertToSimplified(character);
  simplifiedByCharacter.set(character, simplified);
  return simplified;
}

/** Splits `text` into words, with case, width, diacritics and Chinese script folded. */
export function splitFoldedWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(LATIN_DIACRITIC_PATTERN, '')
    .toLowerCase()
    .replace(HAN_PATTERN, simplifyCharacter)
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}
