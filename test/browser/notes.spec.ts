import { composeWithZhuyin } from './support/composition';
import { expect, test } from './support/fixtures';
import { addNote, FOLDER_PATH, getNoteInput, waitForSavedNote } from './support/folders';
import { failEveryWrite } from './support/indexedDb';

test('acceptance 10: a note added on one device appears on the other', async ({
  app,
  page,
  secondDevice,
}) => {
  await app.signIn({ path: 'notes' });
  await secondDevice.app.signIn({ path: 'notes' });

  await addNote(page, 'AVL rotations', { items: ['Redo exercise 4'] });

  await expect(secondDevice.app.getSection('Recent notes')).toContainText(
    /AVL rotations.*Redo exercise 4.*(Data Structures|資料結構)/,
  );
});

test('a note and its checklist are saved as they are typed', async ({ app, page }) => {
  await app.signIn({ path: FOLDER_PATH });
  await app.pressButton('New note');
  await getNoteInput(page).fill('Heaps');
  await app.pressButton('Add item');
  await page.keyboard.type('Sift up\nSift down');
  await page.getByRole('checkbox', { name: 'Sift up' }).click();
  await waitForSavedNote(page);

  await app.launch({ path: FOLDER_PATH });

  await expect(app.getSection('Notes')).toContainText(/Heaps.*Sift up · Sift down.*1 of 2 done/);
});

test('a search shows only matching notes, with the matching line', async ({ app, page }) => {
  await app.signIn({ path: 'notes' });
  await addNote(page, 'Sorting\na\nb\nc\nd\nQuicksort needs a good pivot');
  await addNote(page, 'Graphs');

  await page.getByLabel('Search notes').fill('PIVOT');

  await expect(app.getSection('Results').getByRole('button')).toHaveText([
    /^SortingQuicksort needs a good pivot/,
  ]);
});

test('an automatic save does not interrupt keyboard composition', async ({ app, page }) => {
  await app.signIn({ path: 'notes/edit' });
  await getNoteInput(page).focus();

  await composeWithZhuyin(page, () => waitForSavedNote(page));

  await expect(getNoteInput(page)).toHaveValue('微積分');
});

test('search results do not interrupt keyboard composition', async ({ app, page }) => {
  await app.signIn({ path: 'notes' });
  await page.getByLabel('Search notes').focus();

  await composeWithZhuyin(page, () => expect(page.getByText('No notes match')).toBeVisible());

  await expect(page.getByLabel('Search notes')).toHaveValue('微積分');
});

test('a full disk keeps the editor’s content until it can be saved', async ({ app, page }) => {
  await app.signIn({ path: 'notes/edit' });
  await expect(getNoteInput(page)).toBeVisible();
  const freeDisk = await page.evaluateHandle(failEveryWrite);
  await getNoteInput(page).fill('Red-black trees');
  await expect(page.getByRole('alert').first()).toContainText('Free up some space');
  await app.pressButton(/^Back$/);
  await app.getSheet('Not saved').getByRole('button', { name: 'Cancel' }).click();

  await freeDisk.evaluate(endFault => endFault());
  await app.pressButton('Try again');
  await waitForSavedNote(page);

  await app.launch({ path: 'notes' });
  await expect(app.getSection('Recent notes')).toContainText('Red-black trees');
});

test('Undo restores a deleted note', async ({ app, page }) => {
  await app.signIn({ path: FOLDER_PATH });
  await addNote(page, 'Hash tables');
  await app.pressButton('Hash tables');
  await app.pressButton('Delete');
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getSection('Notes')).toContainText('Hash tables');
});
