import { expect, test } from 'vitest';
import { hex as getContrastRatio } from 'wcag-contrast';
import { PALETTES } from './canvas';

test.each(Object.entries(PALETTES))('text on the %s card has a contrast of 4.5:1', (_, palette) => {
  expect(getContrastRatio(palette.ink, palette.background)).toBeGreaterThanOrEqual(4.5);
  expect(getContrastRatio(palette.accent, palette.background)).toBeGreaterThanOrEqual(4.5);
});
