import { thirdYearLogin } from '../support/logins';
import { expect, test } from './support/fixtures';
import { submitLibraryPassword } from './support/library';
import { disconnectNetwork } from './support/network';
import { addTask } from './support/tasks';

const ORIGINAL_TITLE = '115-1 期中考試注意事項';
const TRANSLATED_TITLE = '115-1 midterm exam guidelines';

const getSwitch = page => page.getByRole('switch', { name: 'Translate school content' });

test.beforeEach(({ app }) => app.signIn({ path: 'settings' }));

test('a download that failed offline can be retried', async ({ app, context, page }) => {
  await expect(getSwitch(page)).toBeVisible();
  await disconnectNetwork(context);
  await getSwitch(page).click();
  await expect(app.getSection('Translation')).toContainText('The download failed');

  await context.setOffline(false);
  await app.pressButton('Try again');

  await expect(page.getByText('Ready, even offline')).toBeVisible();
});

test.describe('with translation on', () => {
  test.beforeEach(async ({ app, page }) => {
    await getSwitch(page).click();
    await expect(page.getByText('Ready, even offline')).toBeVisible();
    await app.launch({ path: 'news' });
    await expect(page.getByText(TRANSLATED_TITLE)).toBeVisible();
  });

  test('an article is translated and marked as translated', async ({ page }) => {
    await page.getByText(TRANSLATED_TITLE).click();

    await expect(page.getByText('This term’s midterms are held in class')).toBeVisible();
    await expect(page.getByText('Translated by Google').last()).toBeVisible();
  });

  test('"Show original" restores the original text', async ({ app, page }) => {
    await app.pressButton('Show original');

    await expect(page.getByText(ORIGINAL_TITLE)).toBeVisible();
  });

  test('search matches the original text', async ({ page }) => {
    await page.getByLabel('Search news').fill('期中考試');

    await expect(page.getByRole('button', { name: /^Save / })).toHaveCount(1);
    await expect(page.getByText(TRANSLATED_TITLE)).toBeVisible();
  });

  test('the library’s announcements are translated', async ({ app, page }) => {
    await app.openLink('library');

    await expect(page.getByRole('link', { name: /closed for the day/ })).toBeVisible();
  });

  test('a study room’s name is translated', async ({ app, page }) => {
    await app.openLink('rooms');
    await submitLibraryPassword({ app, page }, thirdYearLogin.libraryPassword);

    await expect(page.getByRole('radio', { name: 'Discussion room A' })).toBeVisible();
  });

  test('an event on the map is translated', async ({ app, page }) => {
    await app.launch({ path: 'map?campus=A', now: '2026-10-21 09:00' });

    await page.getByRole('radio', { name: 'Events today' }).click();

    await expect(app.getSection('Events today')).toContainText('talk');
  });

  test('a notice is translated in Today’s highlights', async ({ app }) => {
    await app.launch({ now: '2026-11-10 09:00' });

    await expect(app.getSection('Highlights')).toContainText(/power cut.*Translated by Google/i);
  });

  test('Deadlines leaves the student’s own task as it was typed', async ({ app, page }) => {
    await app.openLink('tasks');
    await addTask({ app, page }, { title: ORIGINAL_TITLE });

    await app.pressButton('Deadlines');

    await expect(page.getByRole('heading', { name: 'Deadlines' })).toBeVisible();
    await expect(page.getByRole('button', { name: ORIGINAL_TITLE })).toBeVisible();
  });

  test('removing the language pack turns translation off', async ({ app, page }) => {
    await app.launch({ path: 'settings' });

    await app.pressButton('Remove the language pack');

    await expect(getSwitch(page)).not.toBeChecked();
  });
});
