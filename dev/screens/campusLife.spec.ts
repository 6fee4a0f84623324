import { test } from '../../test/browser/support/fixtures';
import { test as shippedBoardsTest } from '../../test/browser/support/shippedBoards';
import { edgeCaseLogin, freshmanLogin } from '../../test/support/logins';
import { SCHOOL_URL } from '../environment';
import { captureScreen } from './capture';

/** Lists mount after the first frame, and their request follows it. */
const SETTLE_TIME_MS = 1000;

async function capturePaths({ app, page }, testInfo, pathByName) {
  for (const [name, path] of Object.entries(pathByName)) {
    await app.launch({ path });
    await page.getByRole('heading').first().waitFor();
    await page.waitForTimeout(SETTLE_TIME_MS);
    await captureScreen(page, testInfo, `life-${name}`);
  }
}

test('campus life', async ({ app, page }, testInfo) => {
  await app.signIn();
  await capturePaths({ app, page }, testInfo, {
    news: 'news',
    article: `news/article?url=${encodeURIComponent(`${SCHOOL_URL}/p/406-1902-9201,r3.php?Lang=zh-tw`)}`,
    forms: 'news/forms',
    events: 'events',
    event: 'events/detail?id=9402',
    'event-poster': 'events/detail?id=9401',
    jobs: 'jobs',
    job: 'jobs/detail?id=9501',
    clubs: 'clubs',
    exchange: 'clubs?tab=exchange',
    chat: 'clubs?tab=chat',
    department: 'department',
    teacher: 'department/teacher?name=林示範',
    'lost-item': 'lost-found?id=9601',
    'lost-found': 'lost-found',
  });
  await app.pressButton(/Watch for it|幫我留意/);
  await page.getByRole('textbox', { name: /Keyword|關鍵字/ }).fill('傘, wallet');
  await app.pressButton(/^(Add|新增|加入)$/);
  await page.waitForTimeout(SETTLE_TIME_MS);
  await captureScreen(page, testInfo, 'life-watch-list');
});

test('freshman area', async ({ app, page }, testInfo) => {
  await app.signIn({ login: freshmanLogin, campusData: 'shipped' });
  await capturePaths({ app, page }, testInfo, { freshman: 'freshman' });
});

shippedBoardsTest('campus life with shipped data', async ({ app, page }, testInfo) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await app.signIn({ login: edgeCaseLogin, campusData: 'shipped' });
  await capturePaths({ app, page }, testInfo, {
    'shipped-news': 'news',
    'shipped-events': 'events',
    'shipped-jobs': 'jobs',
    'shipped-lost-found': 'lost-found',
    'shipped-clubs': 'clubs',
    'shipped-chat': 'clubs?tab=chat',
    'shipped-department': 'department',
    'shipped-teacher': 'department/teacher?name=鄭模擬',
  });
});
