import { normalizeText } from '@nextbell/contract';

/** Accepts full-width digits, a decimal comma and a unit. Null unless the value is in 0..`max`. */
export function parseNumberInput(text: string, max: number): number | null {
  const digits = normalizeText(text)
    .replace(/(%|學?分)$/, '')
    .replace(/[,。](?=\d{0,2}$)/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) && Number(digits) <= max ? Number(digits) : null;
}

/** Empty input is not invalid. */
export function isInvalidNumberInput(text: string, max: number): boolean {
  return text.trim() !== '' && parseNumberInput(text, max) === null;
}
