const AMOUNT_PATTERN = /^(\d{1,7}|\d{1,3},\d{3}|\d,\d{3},\d{3})(\.0{0,2})?$/;
const CURRENCY_PATTERN = /^(NTD|TWD|NT\$?|\$)|元$/gi;
const DECIMAL_PATTERN = /^\d{1,3}([.,]\d{0,2})?$/;
const MINUTES_SECONDS_PATTERN = /^(\d{1,2})[:'’′分m]([0-5]?\d)?(?:["”秒s]|′′)?$/;
const SECONDS_PER_MINUTE = 60;

function compactText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

/** Whole dollars up to 9,999,999, e.g. `NT$ 17,000`. Null if `text` is anything else. */
export function parseAmount(text: string): number | null {
  const digits = compactText(text).replace(CURRENCY_PATTERN, '');
  return AMOUNT_PATTERN.test(digits) ? Number(digits.replaceAll(',', '')) : null;
}

/** A number below 1,000. Accepts a decimal comma, which some keypads have instead of a point. */
export function parseDecimal(text: string): number | null {
  const digits = compactText(text);
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : null;
}

/** Seconds from `8:28`, `8'28"`, `8分28秒` or `508`. A bare number below 60 is minutes. */
export function parseRunTime(text: string): number | null {
  const time = compactText(text);
  if (/^[1-9]\d{0,3}$/.test(time)) {
    const value = Number(time);
    return value < SECONDS_PER_MINUTE ? value * SECONDS_PER_MINUTE : value;
  }
  const [, minutes = 0, seconds = 0] = MINUTES_SECONDS_PATTERN.exec(time) ?? [];
  const totalSeconds = Number(minutes) * SECONDS_PER_MINUTE + Number(seconds);
  return totalSeconds > 0 ? totalSeconds : null;
}

export function formatRunTime(totalSeconds: number): string {
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${seconds}`;
}
