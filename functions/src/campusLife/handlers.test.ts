import { getArticleCall } from '@nextbell/contract/article';
import { listClubsCall, listEventsCall, listNewsCall } from '@nextbell/contract/boards';
import { expect } from 'vitest';
import { test } from '../../../test/support/backendTest';
import { failBoard, removeUnshippedBoards } from '../../../test/support/boards';

const identity = { uid: 'student' };
const loadFeed = (backend, call, department = '資訊科學系') =>
  backend.call(call, { department }, identity);
const loadArticle = (backend, path) =>
  backend.call(getArticleCall, { url: backend.schoolUrl + path }, identity);
const listBoardIds = feed => [...new Set(feed.posts.map(post => post.boardId))];

test('one failed board does not empty the others', async ({ backend }) => {
  await failBoard(backend.school, 'registrar');

  const feed = await loadFeed(backend, listNewsCall);

  expect(feed.boards.filter(board => board.hasFailed)).toMatchObject([{ id: 'registrar' }]);
  expect(listBoardIds(feed)).toEqual([
    'general-affairs',
    'library',
    'scholarships',
    'computer-science',
    'exchange',
  ]);
});

test('a department’s board is listed only for its students', async ({ backend }) => {
  expect(listBoardIds(await loadFeed(backend, listNewsCall, '音樂學系'))).not.toContain(
    'computer-science',
  );
});

test('without an events board, events come from the news boards', async ({ backend }) => {
  removeUnshippedBoards(backend);

  expect((await loadFeed(backend, listEventsCall)).posts).toMatchObject([
    { title: '系友講座：從校園到雲端工程師', room: { label: 'G202' } },
    { title: '交換生返國分享會', room: { label: 'T201' } },
  ]);
});

test('without a clubs board, the feed is empty', async ({ backend }) => {
  removeUnshippedBoards(backend);

  expect(await loadFeed(backend, listClubsCall)).toEqual({ boards: [], posts: [] });
});

test('a post whose article fails is listed as partial', async ({ backend }) => {
  await backend.school.configure({ fault: 'down', faultPath: '-9402,' });

  const { posts } = await loadFeed(backend, listEventsCall);

  expect(posts.filter(post => post.isPartial)).toMatchObject([{ id: '9402', category: 'talk' }]);
});

test('200 students cause one request per board and article', async ({ backend }) => {
  backend.settings.MAX_CACHE_TTL_MS = undefined;

  const [feed] = await Promise.all(
    Array.from({ length: 200 }, () => loadFeed(backend, listEventsCall)),
  );

  expect(await backend.school.countRequests('/p/')).toBe(1 + feed.posts.length);
});

test('a withdrawn article is not recognized', async ({ backend }) => {
  await expect(loadArticle(backend, '/p/406-1902-1,r3.php')).rejects.toMatchObject({
    code: 'page-unrecognized',
  });
});

test('a page that is not an article is refused', async ({ backend }) => {
  await expect(loadArticle(backend, '/pages/website?next=/p/406-1-1.php')).rejects.toMatchObject({
    code: 'invalid-request',
  });
});

test('an article on an unconfigured site is not requested', async ({ backend }) => {
  backend.settings.BOARDS = '[]';

  await expect(loadArticle(backend, '/p/406-1902-9201,r3.php')).rejects.toMatchObject({
    code: 'invalid-request',
  });
  expect(await backend.school.countRequests('/p/')).toBe(0);
});

test('an invalid topic in BOARDS is reported by its path', async ({ backend }) => {
  backend.settings.BOARDS = JSON.stringify([
    { id: 'a', name: { zh: '甲' }, url: backend.schoolUrl, topic: 'event' },
  ]);

  await expect(loadFeed(backend, listNewsCall)).rejects.toThrow('BOARDS.0.topic');
});
