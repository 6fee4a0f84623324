import fc from 'fast-check';
import { expect, test } from 'vitest';
import { trackFeed } from './trackedFeed';

/** Null `postIds` means that the board failed. */
function createResponse(postIds, fields = {}) {
  return {
    boards: [{ id: 'board', hasFailed: postIds === null }],
    posts: (postIds ?? []).map(id => ({ id: String(id), boardId: 'board', ...fields })),
  };
}

test('a failed board keeps its cached posts', () => {
  const cached = trackFeed(createResponse([1, 2]), null, 0);

  expect(trackFeed(createResponse(null), cached, 1).posts).toEqual(cached.posts);
});

test('a failed article keeps its cached fields', () => {
  const cached = trackFeed(createResponse([1], { venue: '中正堂' }), null, 0);

  expect(trackFeed(createResponse([1], { isPartial: true, venue: null }), cached, 1).posts).toEqual(
    cached.posts,
  );
});

test('each post after the first successful load arrives exactly once', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.uniqueArray(fc.nat(12)))), pages => {
      const arrivedIds = [];
      let feed = null;
      for (const [now, postIds] of pages.entries()) {
        feed = trackFeed(createResponse(postIds), feed, now);
        arrivedIds.push(
          ...Object.keys(feed.arrivalTimes).filter(id => feed.arrivalTimes[id] === now),
        );
      }

      const [backlogIds = [], ...laterPages] = pages.filter(page => page !== null);
      const expectedIds = new Set(laterPages.flat().filter(id => !backlogIds.includes(id)));
      expect(arrivedIds.sort()).toEqual([...expectedIds].map(String).sort());
    }),
  );
});
