import { expect, test } from 'vitest';
import { getWindowLayout } from './windowLayout';

test.each([
  ['a phone', 390, 844, 1, { hasSidebar: false, hasTwoColumns: false }],
  ['a phone in landscape', 915, 412, 1, { hasSidebar: false, hasTwoColumns: false }],
  ['half of a split screen', 585, 820, 1, { hasSidebar: false, hasTwoColumns: false }],
  ['a tablet in portrait', 768, 1024, 1, { hasSidebar: true, isRail: true, hasTwoColumns: true }],
  ['a tablet in landscape', 1180, 820, 1, { hasSidebar: true, isRail: false, hasTwoColumns: true }],
  ['a tablet with large text', 768, 1024, 2, { hasSidebar: true, hasTwoColumns: false }],
])('lays out %s', (_name, width, height, fontScale, expected) => {
  expect(getWindowLayout({ width, height, fontScale })).toMatchObject(expected);
});
