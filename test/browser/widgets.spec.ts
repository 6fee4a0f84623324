import { expect, test } from './support/fixtures';

const WIDGETS_PATH = 'settings/widgets';

function readTimeline(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('dev.timeline')));
}

async function countCountdowns(page, kind) {
  const timeline = await readTimeline(page);
  return timeline?.countdowns.filter(({ id }) => id.startsWith(kind)).length ?? -1;
}

test('the page shows the widgets with the student’s classes', async ({ app }) => {
  await app.signIn({ path: WIDGETS_PATH, now: '2026-10-20 09:45' });
  await expect(app.getSection('Next class')).toContainText('10:10');
  await expect(app.getSection(/^Today$/)).toContainText('10:10–12:00');
  await expect(app.getSection('Tasks due')).toContainText('Nothing due');
});

test('switching class countdowns off withdraws them', async ({ app, page }) => {
  await app.signIn({ path: WIDGETS_PATH, now: '2026-10-20 10:40' });
  await expect(page.getByRole('timer')).toContainText('Ends at 12:00');
  await expect.poll(() => countCountdowns(page, 'class')).toBeGreaterThan(0);
  await page.getByRole('switch', { name: /^Classes/ }).click();
  await expect(page.getByRole('timer')).toBeHidden();
  await expect.poll(() => countCountdowns(page, 'class')).toBe(0);
});

test('starting the timer publishes its countdown', async ({ app, page }) => {
  await app.signIn({ path: 'timer' });
  await app.pressButton(/^Start$/);
  await expect.poll(() => countCountdowns(page, 'timer')).toBe(1);
});

test('English course names are published once they have been fetched', async ({ app, page }) => {
  await app.signIn({ now: '2026-10-20 09:45' });
  await expect
    .poll(async () => (await readTimeline(page))?.nextClass[0].title)
    .toBe('Data Structures');
});

test('sign-out clears the timeline', async ({ app, page }) => {
  await app.signIn();
  await expect.poll(() => readTimeline(page)).not.toBeNull();
  await app.signOut();
  await expect.poll(() => readTimeline(page)).toBeNull();
});

test('a widget in the preview frame opens its screen', async ({ app, page }) => {
  await app.signIn({ now: '2026-10-20 09:45' });
  await page.goto('/preview.html');
  await page.getByRole('button', { name: /^Exam countdown/ }).click();
  await expect(
    page.frameLocator('iframe').getByRole('heading', { name: 'My exams' }),
  ).toBeVisible();
});
