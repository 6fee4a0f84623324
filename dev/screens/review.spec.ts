import { expect, test } from '../../test/browser/support/fixtures';
import { connectLibrary } from '../../test/browser/support/library';
import { addTask } from '../../test/browser/support/tasks';
import { captureScreen } from './capture';

const STUDY_DATES = ['2026-10-15', '2026-10-18', '2026-10-19'];
const VIDEO_TIMEOUT_MS = 120_000;

test('term review', async ({ app, page }, testInfo) => {
  test.slow();
  await connectLibrary({ app, page });
  for (const date of STUDY_DATES) {
    await app.launch({ now: `${date} 20:00`, path: 'timer' });
    await app.pressButton(/^(Start|開始)$/);
    await expect(page.getByRole('button', { name: /Pause|暫停/ })).toBeVisible();
  }
  await app.launch({ now: '2026-10-20 09:45', path: 'tasks' });
  for (const title of ['Essay', 'Lab', 'Slides']) await addTask({ app, page }, { title });
  for (const name of ['Essay', 'Lab']) {
    await page.getByRole('checkbox', { name }).click();
    await expect(page.getByRole('checkbox', { name })).toBeHidden();
  }

  await app.launch({ path: 'review' });
  const videoButton = page.getByRole('button', { name: /Share as a video|分享成影片/ });
  await expect(videoButton).toBeVisible();
  await captureScreen(page, testInfo, 'review-story');
  const download = page.waitForEvent('download', { timeout: VIDEO_TIMEOUT_MS });
  await videoButton.click();
  await (await download).saveAs(`screenshots/${testInfo.project.name}/review.mp4`);
});

test('term review with grades, at 320 points', async ({ app, page }, testInfo) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.signIn({ path: 'review?term=114-2' });
  await page.getByRole('switch').click();
  await page
    .getByRole('img', { name: /^(Term average|學期平均)/ })
    .evaluate(card => card.scrollIntoView({ inline: 'center' }));
  await captureScreen(page, testInfo, 'review-grades');
});

test.describe('in English, the only language that the preview translates into', () => {
  test.use({ locale: 'en-GB' });

  test('translated news', async ({ app, page }, testInfo) => {
    await app.signIn({ path: 'settings' });
    await page.getByRole('switch', { name: 'Translate school content' }).click();
    await expect(page.getByText('Ready, even offline')).toBeVisible();
    await captureScreen(page, testInfo, 'translation-settings');
    await app.launch({ path: 'news' });
    await expect(page.getByText('midterm exam guidelines')).toBeVisible();
    await captureScreen(page, testInfo, 'translation-news');
  });
});
