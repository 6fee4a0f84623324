import fc from 'fast-check';
import { expect, test } from 'vitest';
import { appendIsbn13CheckDigit, parseIsbn, toIsbn10 } from './isbn';

const isbnArbitrary = fc.stringMatching(/^978\d{9}$/).map(appendIsbn13CheckDigit);

test.each([
  ['9780306406157', '9780306406157'],
  [' 978-0-306-40615-7\n', '9780306406157'],
  ['978 0 306 40615 7', '9780306406157'],
  ['ISBN-13: 978–0306406157', '9780306406157'],
  ['９７８０３０６４０６１５７', '9780306406157'],
  ['isbn 0-306-40615-2', '9780306406157'],
  ['0-8044-2957-x', '9780804429573'],
])('parseIsbn reads %j', (text, expected) => {
  expect(parseIsbn(text).isbn).toBe(expected);
});

test.each([
  ['9780306406158', 'checkDigit'],
  ['030640615X', 'checkDigit'],
  ['4710000000008', 'notABook'],
  ['978030640615', 'format'],
  ['', 'format'],
])('parseIsbn rejects %j with %s', (text, expected) => {
  expect(parseIsbn(text).error).toBe(expected);
});

test('the 10-digit form converts back to the same ISBN', () => {
  fc.assert(fc.property(isbnArbitrary, isbn => parseIsbn(toIsbn10(isbn)).isbn === isbn));
});

test('any single mistyped digit is detected', () => {
  fc.assert(
    fc.property(
      isbnArbitrary,
      fc.nat(12),
      fc.integer({ min: 1, max: 9 }),
      (isbn, index, offset) => {
        const digits = [...isbn].with(index, String((Number(isbn[index]) + offset) % 10));
        return parseIsbn(digits.join('')).error !== null;
      },
    ),
  );
});
