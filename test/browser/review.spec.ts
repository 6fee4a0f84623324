import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

const VIDEO_TIMEOUT_MS = 70_000;

/** Runs in the page: plays an MP4 to its end in the browser's own player. */
async function playVideo(base64) {
  const video = document.body.appendChild(document.createElement('video'));
  video.muted = true;
  video.src = `data:video/mp4;base64,${base64}`;
  await video.play();
  video.playbackRate = 8;
  await new Promise((resolve, reject) => {
    video.addEventListener('ended', resolve);
    video.addEventListener('error', () => reject(new Error(video.error.message)));
  });
  return { width: video.videoWidth, height: video.videoHeight, seconds: video.duration };
}

test('the next button advances the story', async ({ app, page }) => {
  await app.signIn({ path: 'review' });

  await app.pressButton('Next card');

  await expect(page.getByRole('img', { name: 'Card 2 of 5' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Hours in class · \d+/ })).toBeInViewport({
    ratio: 0.99,
  });
});

test('grades appear only by choice', async ({ app, page }) => {
  await app.signIn({ path: 'review' });
  await app.pressButton('115-1');
  await page.getByRole('radio', { name: '114-2' }).click();
  const gradesSwitch = page.getByRole('switch', { name: 'Include my grades' });
  await expect(gradesSwitch).toBeVisible();
  await expect(page.getByText('Term average')).toHaveCount(0);

  await gradesSwitch.click();

  await expect(page.getByRole('img', { name: /^Term average · \d+/ })).toBeAttached();
});

test('a term without a finished class has an empty state', async ({ app, page }) => {
  await app.signIn({ path: 'review', now: '2026-09-07 07:00' });

  await expect(page.getByText('Nothing to look back on yet')).toBeVisible();
});

test('a card is shared as a 1080 × 1920 PNG', async ({ app, page }) => {
  await app.signIn({ path: 'review' });
  const download = page.waitForEvent('download');

  await app.pressButton('Share this card');

  const png = await readFile(await (await download).path());
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1920]);
});

test('the shared video plays to its end outside the app', async ({ app, context, page }) => {
  await app.signIn({ path: 'review' });
  const download = page.waitForEvent('download', { timeout: VIDEO_TIMEOUT_MS });

  await app.pressButton('Share as a video');

  const base64 = await readFile(await (await download).path(), 'base64');
  const playerPage = await context.newPage();
  expect(await playerPage.evaluate(playVideo, base64)).toEqual({
    width: 720,
    height: 1280,
    seconds: expect.closeTo(12.5, 1),
  });
});
