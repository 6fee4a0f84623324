import { publishPosts } from '../support/boards';
import { edgeCaseLogin, freshmanLogin } from '../support/logins';
import { parseTaipeiTime } from '../support/time';
import { expect, test } from './support/fixtures';
import { test as shippedBoardsTest } from './support/shippedBoards';

async function listFireTimes(app, channelId) {
  const notifications = await app.listNotifications();
  return notifications
    .filter(({ channel }) => channel.id === channelId)
    .map(({ fireAt }) => fireAt);
}

test('the clash filter hides an event that overlaps a class', async ({ app, page }) => {
  await app.signIn({ path: 'events' });
  await expect(page.getByText('Clashes with')).toBeVisible();

  await page.getByRole('checkbox', { name: 'No clash' }).click();

  await expect(page.getByText('生成式 AI 與學習講座')).toBeHidden();
  await expect(page.getByText('4 seats left')).toBeVisible();
});

test('following an event schedules its reminders', async ({ app }) => {
  await app.signIn({ path: 'events/detail?id=9403' });

  await app.pressButton(/^Follow$/);

  await expect
    .poll(() => listFireTimes(app, 'event'))
    .toContain(parseTaipeiTime('2026-10-23 12:30'));
});

test('a followed event stays under Following after it ends', async ({ app, page }) => {
  await app.signIn({ path: 'events' });
  await app.pressButton('Follow 秋夜音樂會');
  await expect(page.getByRole('button', { name: 'Unfollow 秋夜音樂會' })).toBeVisible();
  await app.launch({ path: 'events', now: '2026-10-21 09:00' });

  await page.getByRole('radio', { name: 'Following' }).click();

  await expect(page.getByText('秋夜音樂會')).toBeVisible();
});

test('event sign-up opens in the browser', async ({ app, context }) => {
  await app.signIn({ path: 'events/detail?id=9403' });
  const browserPage = context.waitForEvent('page');

  await app.pressButton(/^Sign up$/);

  await expect(await browserPage).toHaveURL(/event-sign-up$/);
});

test('the free-period filter hides a job that clashes', async ({ app, page }) => {
  await app.signIn({ path: 'jobs' });
  await expect(page.getByText('行政助理工讀')).toBeVisible();

  await page.getByRole('switch', { name: 'Fits my free periods' }).click();

  await expect(page.getByText('行政助理工讀')).toBeHidden();
  await expect(page.getByText('流通櫃台工讀生')).toBeVisible();
});

test('saving a job schedules its deadline reminders', async ({ app }) => {
  await app.signIn({ path: 'jobs' });

  await app.pressButton('Save 流通櫃台工讀生');

  await expect
    .poll(() => listFireTimes(app, 'job'))
    .toEqual(['2026-10-20 20:00', '2026-10-22 20:00'].map(parseTaipeiTime));
});

test('a job keyword alert opens the new job', async ({ app, page, school }) => {
  await app.signIn({ path: 'jobs' });
  await expect(page.getByText('流通櫃台工讀生')).toBeVisible();
  await app.pressButton('Keyword alerts');
  await page.getByRole('textbox', { name: 'Keyword' }).fill('react');
  await app.pressButton(/^Add$/);
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();

  await app.quit();
  await publishPosts(school, 'jobs', ['React 實習生']);
  await app.launch({ now: '2026-10-20 12:30' });
  await app.pressButton('New match');

  await expect(page).toHaveURL(/jobs\/detail/);
  await expect(page.getByText('React 實習生')).toBeVisible();
});

test('the watch list notifies of a newly found item', async ({ app, page, school }) => {
  await app.signIn({ path: 'lost-found' });
  await app.pressButton('Watch for it');
  await page.getByRole('textbox', { name: 'Keyword' }).fill('台灣黑熊');
  await app.pressButton(/^Add$/);
  await expect(page.getByText('1 possible match')).toBeVisible();

  await app.quit();
  await publishPosts(school, 'lost-found', ['臺灣黑熊吊飾']);
  await app.launch({ now: '2026-10-20 12:30' });
  await app.pressButton('New match');

  await expect(app.getSheet('臺灣黑熊吊飾')).toBeVisible();
});

test('clubs filter by campus', async ({ app, page }) => {
  await app.signIn({ path: 'clubs' });

  await page.getByRole('radio', { name: 'Tianmu' }).click();

  await expect(page.getByText('吉他社')).toBeHidden();
  await expect(page.getByText('從室內抱石一路爬到天然岩場', { exact: true })).toBeVisible();
});

test('a saved club is the only one under Saved', async ({ app, page }) => {
  await app.signIn({ path: 'clubs' });

  await app.pressButton('Save 吉他社');
  await page.getByRole('radio', { name: 'Saved' }).click();

  await expect(page.getByText('攝影社')).toBeHidden();
  await expect(page.getByText('吉他社')).toBeVisible();
});

test('the advisor’s number is dialed with its extension', async ({ app, page }) => {
  await app.signIn({ path: 'department' });
  await app.getSection('My advisor').getByRole('button', { name: '林示範' }).click();

  await app.pressButton('#9002');

  await expect(page.getByText('tel:0200000000,,9002')).toBeVisible();
});

test('a teacher’s page opens their timetable', async ({ app, page }) => {
  await app.signIn({ path: 'department/teacher?name=林示範' });

  await app.pressButton('See timetable');

  await expect(page.getByText(/計算機概論|Introduction to Computer Science/).first()).toBeVisible();
});

test('a freshman’s checklist survives a relaunch', async ({ app, page }) => {
  await app.signIn({ login: freshmanLogin, path: 'freshman' });
  const step = page.getByRole('checkbox', { name: 'Find your classrooms' });
  await step.click();
  await expect(step).toBeChecked();

  await app.launch({ path: 'freshman' });

  await expect(step).toBeChecked();
});

test('the freshman area is closed to a third-year student', async ({ app, page }) => {
  await app.signIn({ path: 'freshman' });

  await expect(page.getByRole('heading', { name: 'For new students' })).toBeVisible();
});

shippedBoardsTest(
  'without a faculty board, the student chooses an advisor',
  async ({ app, page }) => {
    await app.signIn({ login: edgeCaseLogin, path: 'department', campusData: 'shipped' });

    await app.pressButton('Choose your advisor');
    await page.getByRole('radio', { name: '許仿真' }).click();

    await expect(app.getSection('My advisor')).toContainText('許仿真');
  },
);

test('an added chat group is marked unofficial', async ({ app, page }) => {
  await app.signIn({ path: 'clubs?tab=chat', campusData: 'shipped' });

  await app.pressButton('Add a group');
  await page.getByLabel('Group name').fill('班群');
  await page.getByLabel('Invite link').fill('Join us: https://chat.example/g/1');
  await app.pressButton(/^Save$/);

  await expect(page.getByRole('link', { name: '班群' })).toContainText('chat.exampleUnofficial');
});

test('closing a sheet asks before it discards typed text', async ({ app, page }) => {
  await app.signIn({ path: 'clubs?tab=chat' });
  await app.pressButton('Add a group');
  await page.getByLabel('Group name').fill('班群');

  await app.pressButton('Close');
  await expect(page.getByRole('dialog')).toContainText('Discard your changes?');
  await app.pressButton('Discard');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
