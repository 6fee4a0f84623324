import { campusLifeData } from '@nextbell/contract/campus/campusLife';
import { expect, test } from 'vitest';
import { isFreshman } from './intake';

test.each([
  ['資科系一', '2026-08-01', true],
  ['幼教系一 A', '2026-10-31', true],
  ['音樂碩一', '2026-09-07', true],
  ['休管一 (30+)', '2026-09-07', true],
  ['資科系一', '2026-11-01', false],
  ['資科系一', '2027-07-31', false],
  ['資科系三', '2026-09-07', false],
  ['', '2026-09-07', false],
])('class %j on %s is in the intake: %s', (className, date, expectedValue) => {
  expect(isFreshman(campusLifeData, className, date)).toBe(expectedValue);
});
