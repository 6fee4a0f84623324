import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planFrames, VIDEO_FORMAT } from './videoFrames';

function coversFrame({ layers }) {
  const coveredWidth = layers.reduce((right, { x, width }) => (x <= right ? x + width : right), 0);
  return coveredWidth >= VIDEO_FORMAT.width;
}

test('the layers cover every frame', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9 }), cardCount =>
      planFrames(cardCount).every(coversFrame),
    ),
  );
});

test('every card is shown alone, in order', () => {
  const stillFrames = planFrames(3).filter(({ layers }) => layers.length === 1);

  expect([...new Set(stillFrames.map(({ layers }) => layers[0].imageIndex))]).toEqual([0, 1, 2]);
});
