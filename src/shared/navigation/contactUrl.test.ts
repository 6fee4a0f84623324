import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMailtoUrl, buildTelUrl } from './contactUrl';

test.each([
  ['119', 'tel:119'],
  ['02-0000-1000 #1214', 'tel:0200001000,,1214'],
  ['(02) 0000-1000 ext. 8662-8668', 'tel:0200001000,,8662'],
  ['０２－００００－１０００分機１２１４', 'tel:0200001000,,1214'],
  ['02-0000-1000 轉分機 12、13', 'tel:0200001000,,12'],
  ['+886 2 0000 1000', 'tel:+886200001000'],
])('dials %s as %s', (phoneNumber, expectedUrl) => {
  expect(buildTelUrl(phoneNumber)).toBe(expectedUrl);
});

test('a dialed URL holds only digits, plus signs and pauses', () => {
  fc.assert(fc.property(fc.string(), text => /^tel:[\d+]*(,,\d+)?$/.test(buildTelUrl(text))));
});

test('an address cannot add mail headers', () => {
  expect(buildMailtoUrl(' office@example.edu?bcc=other ')).toBe(
    'mailto:office@example.edu%3Fbcc%3Dother',
  );
});
