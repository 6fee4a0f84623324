import { expect, test } from 'vitest';
import { DEFAULT_PIN_IDS, listKnownPins, updatePinOrder } from './pins';

test('every default pin is pinnable', () => {
  expect(listKnownPins(DEFAULT_PIN_IDS)).toEqual(DEFAULT_PIN_IDS);
});

test('hides unknown ids, tabs and screens that need parameters', () => {
  expect(listKnownPins(['newerFeature', 'today', 'article', 'news'])).toEqual(['news']);
});

test('keeps the pins of a newer release', () => {
  expect(updatePinOrder(['newerFeature'], 'news', true)).toEqual(['newerFeature', 'news']);
});

test('pinning a pinned feature keeps the order', () => {
  expect(updatePinOrder(['news', 'map'], 'news', true)).toEqual(['news', 'map']);
});
