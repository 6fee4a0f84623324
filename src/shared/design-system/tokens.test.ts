import { describe, expect, test } from 'vitest';
import { hex as getContrastRatio } from 'wcag-contrast';
import { createTheme, THEME_COLORS } from './tokens';

const themes = ['light', 'dark'].flatMap(scheme =>
  THEME_COLORS.map(color => ({ ...createTheme(scheme, color), color })),
);

describe.each(themes)('$scheme $color theme', ({ colors, text, tones, gradient }) => {
  const surfaces = [colors.page, colors.card, colors.well];
  const pairs = [
    ...surfaces.flatMap(surface =>
      [text.main, text.soft, text.quiet].map(color => [color, surface]),
    ),
    ...Object.values(tones).flatMap(({ ink, tint }) => [
      [ink, tint],
      [ink, colors.card],
      [text.soft, tint],
      [tones.accent.ink, tint],
    ]),
    ...gradient.map(color => [text.onGradientSoft, color]),
    [text.onAccent, tones.accent.ink],
  ];

  test('every text and background pair has a contrast of at least 4.5', () => {
    expect(
      pairs.filter(([foreground, background]) => getContrastRatio(foreground, background) < 4.5),
    ).toEqual([]);
  });
});
