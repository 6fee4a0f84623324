import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findLowestBand, getBand, listBands } from './fitness';
import { formatRunTime, parseAmount, parseRunTime } from './parseInput';
import { calculateTuition } from './tuition';

test.each(['17000', 'NT$ 17,000', 'ntd17000', '１７，０００元', '17000.00'])(
  'reads the amount %s',
  text => {
    expect(parseAmount(text)).toBe(17_000);
  },
);

test.each(['-5', '1,70', '1e3', '17.5', '17.000', '12345678', 'free'])(
  'rejects the amount %s',
  text => {
    expect(parseAmount(text)).toBeNull();
  },
);

test.each(['8:28', '８：２８', `8'28"`, '8′28″', '8分28秒', '508'])(
  'reads the run time %s',
  text => {
    expect(parseRunTime(text)).toBe(508);
  },
);

test.each(['8.28', '8:60', '0', '0:00'])('rejects the run time %s', text => {
  expect(parseRunTime(text)).toBeNull();
});

test('a formatted run time reads back unchanged', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5999 }),
      seconds => parseRunTime(formatRunTime(seconds)) === seconds,
    ),
  );
});

test('splits tuition into the first bill and the credit fees', () => {
  const inputs = {
    tuition: '17000',
    fees: '11000',
    reduction: '3000',
    creditFee: '1100',
    credits: '2,5',
  };

  expect(calculateTuition(inputs)).toEqual({ firstBill: 25_000, secondBill: 2750, total: 27_750 });
});

test('no reduction makes a bill negative', () => {
  const amount = fc.nat(50_000).map(String);
  fc.assert(
    fc.property(fc.record({ tuition: amount, reduction: amount, creditFee: amount }), inputs => {
      const { firstBill, secondBill } = calculateTuition({ ...inputs, credits: '1' });
      return firstBill >= 0 && secondBill >= 0;
    }),
  );
});

test('an invalid field gives no total', () => {
  expect(calculateTuition({ tuition: '17000', fees: '11k' })).toBeNull();
});

test.each([
  ['male', 'sitUps', '32', 'needsWork'],
  ['male', 'sitUps', '33', 'average'],
  ['male', 'standingJump', '252.5', 'silver'],
  ['female', 'curlUps', '120', 'gold'],
  ['male', 'run', '8:28', 'bronze'],
  ['male', 'run', '8:29', 'average'],
  ['female', 'run', '4:10', 'gold'],
])('at age 20, a %s %s result of %s is %s', (sex, fitnessTest, text, expectedBand) => {
  expect(getBand({ sex, age: 20, results: { [fitnessTest]: text } }, fitnessTest)).toBe(
    expectedBand,
  );
});

test('the overall band is the lowest of the entered results', () => {
  const inputs = { sex: 'female', age: 20, results: { sitUps: '35', run: '4:49', curlUps: '' } };

  expect(findLowestBand(listBands(inputs))).toBe('bronze');
});
