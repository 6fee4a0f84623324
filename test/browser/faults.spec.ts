import { PORTS } from '../../dev/environment';
import { auditDestinations } from './support/audit';
import { expect, test } from './support/fixtures';
import { corruptStudentRecords, failEveryWrite } from './support/indexedDb';

// The audit fails on a blank screen or an endless skeleton, and the `app` fixture on a crash.
test.describe.configure({ timeout: 600_000 });

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await expect(app.statusCard).toContainText('Data Structures');
});

test('every destination settles while Firebase is unreachable', async ({ app, page }) => {
  await page.route(
    url => url.port !== String(PORTS.web),
    route => route.abort(),
  );
  await app.launch();
  await expect(app.statusCard).toContainText('Data Structures');

  expect(await auditDestinations(app, page)).toEqual([]);
});

test('every destination settles on corrupt storage with a full disk', async ({ app, page }) => {
  await app.quit();
  await page.evaluate(corruptStudentRecords);
  await page.addInitScript(failEveryWrite);
  await app.launch();
  await expect(app.statusCard).toContainText('Data Structures');

  expect(await auditDestinations(app, page)).toEqual([]);
});
