import { failBoard, publishPosts } from '../support/boards';
import { expect, test } from './support/fixtures';
import { test as shippedBoardsTest } from './support/shippedBoards';

const EXAM_NOTICE_TITLE = '115-1 期中考試注意事項';

test('reading a notice shows its content and marks it read', async ({ app, page }) => {
  await app.signIn({ path: 'news' });
  await expect(page.getByText('6 unread')).toBeVisible();

  await page.getByText(EXAM_NOTICE_TITLE).click();

  await expect(app.getSection('Attachments')).toContainText('期中考試補考申請表.pdf');
  await app.pressButton(/^Back$/);
  await expect(page.getByText('5 unread')).toBeVisible();
});

// Needs its own backend: the emulator would serve the copy that an earlier test cached.
shippedBoardsTest('search works while one board is down', async ({ app, page, shippedBoards }) => {
  await failBoard(shippedBoards.school, 'registrar');
  await app.signIn({ path: 'news' });

  await page.getByLabel('Search news').fill('台北');

  await expect(page.getByRole('status')).toContainText('Couldn’t update Registrar');
  await expect(page.getByRole('button', { name: /^Save / })).toHaveAccessibleName(
    /臺北市範例基金會/,
  );
});

test('an article saved on one device is readable offline on another', async ({
  app,
  secondDevice,
}) => {
  const articleDownload = secondDevice.page.waitForResponse(response =>
    response.request().postData()?.includes('getArticle'),
  );
  await secondDevice.app.signIn({ path: 'news' });
  await app.signIn({ path: 'news' });

  await app.pressButton(`Save ${EXAM_NOTICE_TITLE}`);
  await articleDownload;
  await secondDevice.context.route('**/shared', route => route.abort());
  await secondDevice.page.getByRole('radio', { name: 'Saved' }).click();
  await secondDevice.page.getByText(EXAM_NOTICE_TITLE).click();

  await expect(secondDevice.page.getByText('考試開始 20 分鐘後不得入場。')).toBeVisible();
});

test('a keyword alert opens the new notice', async ({ app, page, school }) => {
  await app.signIn({ path: 'news' });
  await expect(page.getByText(EXAM_NOTICE_TITLE)).toBeVisible();
  await app.pressButton('Keyword alerts');
  await page.getByRole('textbox', { name: 'Keyword' }).fill('ｔｏｅｉｃ');
  await app.pressButton(/^Add$/);
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();

  await app.quit();
  await publishPosts(school, 'registrar', ['TOEIC 校園考']);
  await app.launch({ now: '2026-10-20 12:30' });
  await app.pressButton('New match');

  await expect(page.getByRole('heading', { name: 'TOEIC 校園考' })).toBeVisible();
});

test('a form opens in the in-app browser', async ({ app, context, page }) => {
  await app.signIn({ path: 'news' });
  await app.pressButton('Forms and FAQs');
  const browserPage = context.waitForEvent('page');

  await page.getByRole('link', { name: 'Double major application' }).click();

  await expect(await browserPage).toHaveURL(/pages\/reg.*\.pdf$/);
});
