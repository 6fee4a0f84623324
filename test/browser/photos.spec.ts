import { expect, test } from './support/fixtures';
import { FOLDER_PATH, searchLibrary, takePhoto } from './support/folders';

const getThumbnails = app => app.getSection('Photos').getByRole('button');

test('a photo taken in class is filed under that course', async ({ app, page }) => {
  await app.signIn({ now: '2026-10-20 13:30', path: 'notes' });

  await takePhoto(page);

  await expect(app.getSection('This term')).toContainText(/(Linear Algebra|線性代數)1 photo/);
});

test('a photo taken outside class is filed under the chosen course', async ({ app, page }) => {
  await app.signIn({ now: '2026-10-20 20:00', path: 'notes' });

  await takePhoto(page);
  await app
    .getSheet('Which course is this for?')
    .getByRole('button', { name: /Swimming|游泳/ })
    .click();

  await expect(app.getSection('This term')).toContainText(/(Swimming|游泳)1 photo/);
});

test('a denied camera links to the system settings', async ({ app }) => {
  await app.signIn({ path: 'notes', permission: 'denied' });

  await app.pressButton('Take photo');

  await expect(app.getSheet('Camera access is off')).toContainText('Open Settings');
});

test('an import files the reviewed class photos by week', async ({ app, page }) => {
  await app.signIn({ path: FOLDER_PATH });
  await app.pressButton('Import photos');

  await searchLibrary(page, [
    '2026-10-06 10:30',
    '2026-10-13 10:30',
    '2026-10-13 11:30',
    '2026-10-13 21:00',
  ]);
  await page.getByRole('checkbox', { name: '11:30' }).click();
  await app.pressButton('Import 2 photos');

  await expect(app.getSection('Photos').getByRole('heading')).toHaveText([
    'Photos',
    'Week 6',
    'Week 5',
  ]);
  await expect(getThumbnails(app)).toHaveCount(2);
});

test.describe('the viewer', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.signIn({ path: FOLDER_PATH });
    await app.pressButton('Import photos');
    await searchLibrary(page, ['2026-10-13 10:30', '2026-10-06 10:30']);
    await app.pressButton('Import 2 photos');
    await app.pressButton('Photo, Tue 13 Oct');
  });

  test('zooms on a double tap', async ({ page }) => {
    await expect(page.getByText('1 of 2')).toBeVisible();
    const image = page.locator('img:visible').first();
    const { width } = await image.boundingBox();

    await page.mouse.dblclick(195, 400, { delay: 30 });

    await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);
  });

  test('deletes the photo that it has paged to', async ({ app, page }) => {
    await app.pressButton('Next photo');
    await expect(page.getByText('2 of 2')).toBeVisible();

    await app.pressButton('Delete');
    await expect(page.getByText('1 of 1')).toBeVisible();
    await app.pressButton(/^Back$/);

    await expect(getThumbnails(app)).toHaveAccessibleName('Photo, Tue 13 Oct, 10:30');
  });
});
