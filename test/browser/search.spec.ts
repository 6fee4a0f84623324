import { expect, test } from './support/fixtures';
import { getNoteInput, waitForSavedNote } from './support/folders';
import { disconnectNetwork } from './support/network';

const getSearchField = page => page.getByRole('textbox', { name: /^Courses, notes/ });

test('groups the results from stored data while offline', async ({ app, context, page }) => {
  await app.signIn();
  await expect(app.statusCard).toContainText('Data Structures');
  // The English names are shown before they are stored, and a relaunch would drop that write.
  await expect
    .poll(async () => JSON.stringify(await app.listStoredRecords()))
    .toContain('Data Structures');
  await app.launch({ path: 'notes/edit' });
  await getNoteInput(page).fill('Week 7\nHeaps are data structures');
  await waitForSavedNote(page);
  await app.launch({ path: 'search' });
  await expect(getSearchField(page)).toBeVisible();
  await disconnectNetwork(context);

  await getSearchField(page).fill('ＤＡＴＡ struct');

  await expect(app.getSection('Courses')).toContainText('資料結構');
  await expect(app.getSection('Notes')).toContainText('Heaps are data structures');
  await expect(app.getSection('Teachers')).toContainText('Data Structures');
});

test('an opened result becomes a recent search', async ({ app, page }) => {
  await app.signIn({ path: 'search?query=g312' });
  await app.getSection('Rooms').getByRole('button', { name: 'G312' }).first().click();
  await expect(page).toHaveURL(/map\?.*room=G312/);
  await app.pressButton(/^Back$/);
  await app.pressButton('Clear');

  await app.getSection('Recent searches').getByRole('button', { name: 'g312' }).click();

  await expect(getSearchField(page)).toHaveValue('g312');
});

test('a favourite feature replaces the default shortcuts on Today', async ({ app, page }) => {
  await app.signIn({ path: 'features' });
  await page.getByLabel('Search features').fill('pomodoro');
  await app.pressButton(/^Add .* to favourites/);
  await app.pressButton(/^Back$/);

  await expect(page.getByRole('button', { name: 'Study timer', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Library card' })).toHaveCount(0);
});

test('finds the news that an earlier screen cached', async ({ app }) => {
  await app.signIn({ path: 'news' });
  await expect.poll(async () => JSON.stringify(await app.listStoredRecords())).toContain('獎學金');

  await app.launch({ path: 'search?query=奖学金' });

  await expect(app.getSection('News')).toContainText('獎學金');
});

test('a past course is found by its English name, and opens its term', async ({ app, page }) => {
  await app.signIn({ path: 'grades?term=113-1' });
  await expect(page.getByText('Calculus I', { exact: true })).toBeVisible();
  await app.openLink('search?query=calculus');

  await app.getSection('Courses').getByRole('button', { name: '113-1' }).click();

  await expect(page).toHaveURL(/grades\?term=113-1/);
});
