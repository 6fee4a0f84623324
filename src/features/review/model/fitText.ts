import { sumBy } from 'es-toolkit/math';

/** Upper estimates for bold system type, in ems. */
const FULL_WIDTH_ADVANCE = 1.02;
const PROPORTIONAL_ADVANCE = 0.66;
const FULL_WIDTH_PATTERN = /[\u2E80-\uD7AF\uFF00-\uFF60]/;

/**
 * The largest font size from `min` to `max` at which `text` fits `width` on one line. It is an
 * estimate, because a card must be complete at its first layout in order to be captured.
 */
export function fitFontSize(
  text: string,
  { width, min, max }: { width: number; min: number; max: number },
): number {
  const emCount = sumBy(Array.from(text), character =>
    FULL_WIDTH_PATTERN.test(character) ? FULL_WIDTH_ADVANCE : PROPORTIONAL_ADVANCE,
  );
  return Math.max(min, Math.min(max, Math.floor(width / emCount)));
}
