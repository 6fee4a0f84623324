import { AppError } from '@nextbell/contract';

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
