import { AppError } from '@nextbell/contract';

const CHINESE_DIGITS = '〇一二三四五六七八九';

/** Returns null for anything but a decimal number. `Number('')` would return 0. */
export function parseOptionalNumber(value: unknown): number | null {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const text = String(value).normalize('NFKC').trim();
  return /^-?(\d+(\.\d+)?|\.\d+)$/.test(text) ? Number(text) : null;
}

export function parseRequiredNumber(value: unknown, fieldName: string): number {
  const parsed = parseOptionalNumber(value);
  if (parsed === null) throw new AppError('page-unrecognized', `${fieldName} is not a number`);
  return parsed;
}

/** Feeds mark missing values with out-of-range sentinels such as -99. */
export function parseNumberInRange(value: unknown, min: number, max: number): number | null {
  const parsed = parseOptionalNumber(value);
  return parsed !== null && parsed >= min && parsed <= max ? parsed : null;
}

/** The number that `pattern` captures in `text`, which may have thousands separators. */
export function findCount(text: string, pattern: RegExp): number | null {
  const digits = pattern.exec(text.normalize('NFKC').replace(/(?<=\d),(?=\d{3})/g, ''))?.[1];
  return digits === undefined ? null : Number(digits);
}

/** Converts a Chinese numeral below 100 (`二十一`) or one written digit by digit (`一一五`). */
export function toArabicDigits(numeral: string): string {
  const toDigits = (part: string): string =>
    part.replace(/./g, digit => String(CHINESE_DIGITS.indexOf(digit)));
  const [tens = '', ones] = numeral.split('十');
  return ones === undefined ? toDigits(tens) : `${toDigits(tens) || '1'}${toDigits(ones) || '0'}`;
}
