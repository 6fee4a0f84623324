import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildWheelUrl,
  cleanOptions,
  MAX_OPTION_COUNT,
  parseOptionsParam,
  planSpin,
  validateOption,
} from './wheel';

const optionCount = fc.integer({ min: 2, max: MAX_OPTION_COUNT });
const randomValue = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

test('evenly spread random values give every option the same number of wins', () => {
  fc.assert(
    fc.property(optionCount, fc.nat(100_000), (count, currentRotation) => {
      const winCounts = Array(count).fill(0);
      for (let step = 0; step < count * 50; step++) {
        winCounts[
          planSpin(count, currentRotation, () => (step + 0.5) / (count * 50)).winnerIndex
        ]++;
      }

      expect(winCounts).toEqual(Array(count).fill(50));
    }),
  );
});

test('the pointer stops on the winner', () => {
  fc.assert(
    fc.property(optionCount, fc.nat(100_000), randomValue, (count, currentRotation, value) => {
      const { rotation, winnerIndex } = planSpin(count, currentRotation, () => value);

      expect(Math.floor((360 - (rotation % 360)) / (360 / count))).toBe(winnerIndex);
    }),
  );
});

test('a link restores the same options in the same order', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), texts => {
      const options = cleanOptions(['50% off & more, #1 + 滷肉飯?', ...texts]);

      expect(
        parseOptionsParam(new URL(buildWheelUrl(options)).searchParams.get('options')),
      ).toEqual(options);
    }),
  );
});

test('a link cannot repeat an option', () => {
  expect(parseOptionsParam('Pho\n ｐｈｏ \n\n台菜\r\n臺菜')).toEqual(['Pho', '台菜']);
});

test.each([
  ['blank', ['Pho'], ''],
  ['duplicate', ['Pho'], 'PHO'],
  ['tooLong', [], 'a'.repeat(101)],
  ['full', Array.from({ length: MAX_OPTION_COUNT }, (_, index) => String(index)), 'Pho'],
])('rejects an option with the error %s', (expectedError, options, option) => {
  expect(validateOption(options, option)).toBe(expectedError);
});
