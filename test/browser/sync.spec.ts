import { text as readText } from 'node:stream/consumers';
import { FIRESTORE_URL } from './support/firestore';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';
import { addTask, getTaskRow } from './support/tasks';

const blockFirestore = page => page.route(`${FIRESTORE_URL}/**`, route => route.abort());

test('the arrangement of Today’s cards reaches another device', async ({ app, secondDevice }) => {
  await app.signIn({ path: 'today/arrange' });
  await secondDevice.app.signIn();
  await expect(secondDevice.app.getSection('Exams')).toBeVisible();

  await app.pressButton('Hide Exams');

  await expect(secondDevice.app.getSection('Exams')).toHaveCount(0);
});

test('a task without a course, saved offline, reaches another device once after a relaunch', async ({
  app,
  context,
  page,
  secondDevice,
}) => {
  await secondDevice.app.signIn({ path: 'tasks' });
  await app.signIn({ path: 'tasks' });
  // Also loads the form's code, which a phone has installed.
  await addTask({ app, page }, { title: 'Online task' });
  await disconnectNetwork(context);
  await addTask({ app, page }, { title: 'Essay' });
  await page.goto('about:blank');

  await context.setOffline(false);
  await app.launch();

  await expect(getTaskRow(secondDevice.page, 'Essay')).toHaveText('Essay23:59');
});

test('a deletion reaches another device', async ({ app, page, secondDevice }) => {
  await app.signIn({ path: 'tasks' });
  await addTask({ app, page }, { title: 'Essay' });
  await secondDevice.app.signIn({ path: 'tasks' });

  await getTaskRow(secondDevice.page, 'Essay').click();
  await secondDevice.app.pressButton('Delete task');

  await expect(page.getByText('Nothing to hand in')).toBeVisible();
});

test('synced items stay, under the Offline banner, when the listener has only its empty cache', async ({
  app,
  page,
}) => {
  await app.signIn({ path: 'tasks' });
  await addTask({ app, page }, { title: 'Essay' });
  await app.launch({ path: 'settings' });
  await expect(app.getSection('Sync')).toContainText(/Last synced 09:4\d.*Nothing is waiting/);
  await blockFirestore(page);

  await app.launch({ path: 'tasks' });

  await expect(page.getByRole('status')).toContainText('Offline · updated');
  await expect(getTaskRow(page, 'Essay')).toBeVisible();
});

test('sign-out offers to export an unsent change', async ({ app, page }) => {
  await blockFirestore(page);
  await app.signIn({ path: 'tasks' });
  await addTask({ app, page }, { title: 'Essay' });
  await app.launch({ path: 'settings' });
  await app.pressButton('Sign out');
  await expect(app.getSheet('Sign out of Nextbell?')).toContainText('1 change waiting to sync');

  const download = page.waitForEvent('download');
  await app.pressButton('Export a copy');

  const { data } = JSON.parse(await readText(await (await download).createReadStream()));
  expect(data.unsentChanges).toMatchObject([{ collection: 'tasks', item: { title: 'Essay' } }]);
});
