import { parseTaipeiTime } from '../support/time';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';
import { addTrialCourse, searchCatalog } from './support/planning';
import { dragRowAbove } from './support/sortable';

const CLASH_BACKGROUND = 'rgb(254, 235, 235)';

async function openWithTrialCourses(app, page, codes, buttonName) {
  await app.signIn({ path: 'offerings' });
  for (const code of codes) await addTrialCourse(page, code);
  await app.pressButton(buttonName);
}

test('acceptance 3: both sides of a clash are red, and Swap section picks one that fits', async ({
  app,
  page,
}) => {
  await openWithTrialCourses(app, page, ['0901'], 'Trial schedule');
  for (const name of [/^Web Design.*Clash$/, /^Digital Logic.*Clash$/]) {
    await expect(page.getByRole('button', { name })).toHaveCSS(
      'background-color',
      CLASH_BACKGROUND,
    );
  }

  await app.pressButton('Swap section');

  await expect(
    page.getByRole('button', { name: 'Web Design · Trial · Fri · Periods 3–4' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Clash$/ })).toHaveCount(0);
});

test('Swap section says so when no section fits', async ({ app, page }) => {
  await openWithTrialCourses(app, page, ['0903'], 'Swap section');

  await expect(page.getByText('No other section fits')).toBeVisible();
});

test('an abbreviation in simplified Chinese is found offline', async ({ app, page, context }) => {
  await app.signIn({ path: 'offerings' });
  await expect(page.getByText(/^0201 · /)).toBeVisible();
  await disconnectNetwork(context);

  await searchCatalog(page, '网设');

  await expect(
    page.getByRole('button', { name: /^Web Design.*0902.*Elective.*seats left/ }),
  ).toBeVisible();
  await expect(page.getByText(/^Offline · updated/).last()).toBeVisible();
});

test('the free-period filter hides a clashing section', async ({ app, page }) => {
  await app.signIn({ path: 'offerings?query=web%20design' });
  await expect(page.getByText('Clashes with Digital Logic')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Fits my free periods' }).click();

  await expect(page.getByRole('button', { name: /^Web Design/ })).toHaveText([/Fri 10:10/]);
});

test('a cancelled course is shown and cannot be added', async ({ app, page }) => {
  await app.signIn({ path: 'offerings?query=0904' });

  await expect(page.getByText('Cancelled by the school')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add Quantum/ })).toHaveCount(0);
});

test('the catalog loads on retry after a connection failure', async ({ app, page }) => {
  await page.route('**/shared', route => route.abort());
  await app.signIn({ path: 'offerings' });
  await expect(page.getByText('Can’t connect right now')).toBeVisible();
  await page.unroute('**/shared');

  await app.pressButton('Try again');

  await expect(page.getByText(/^0201 · /)).toBeVisible();
});

test('dragging a wish changes the order of the copied codes', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openWithTrialCourses(app, page, ['0902', '0903'], 'Enrolment helper');
  const wishList = app.getSection('Wish list');
  await expect(app.getSection('Phases')).toBeVisible();
  await wishList.getByText('Copy all codes').scrollIntoViewIfNeeded();

  await dragRowAbove(wishList.getByText('Compilers'), wishList.getByText('Web Design'));
  await expect(page.getByRole('button', { name: 'Move Web Design up' })).toBeVisible();
  await app.pressButton('Copy all codes');

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('0903 0902');
});

test('next term’s credits are checked against the school’s limits', async ({ app, page }) => {
  await app.signIn({ path: 'enrolment' });

  await page.getByRole('radio', { name: 'Next term' }).click();

  await expect(app.getSection('Checks')).toContainText(
    /10 credits · 6 under the minimum.*16 to 25/,
  );
});

test('a phase that the student enters gets a countdown and a reminder', async ({ app, page }) => {
  await app.signIn({ path: 'enrolment' });
  await app.pressButton('Add dates');
  await page.getByLabel('Opens at').fill('12:30');

  await app.pressButton('Save');

  await expect(page.getByText('1 day 2 h')).toBeVisible();
  await expect.poll(app.listNotifications).toContainEqual(
    expect.objectContaining({
      title: 'Enrolment phase 1',
      fireAt: parseTaipeiTime('2026-10-21 12:20'),
    }),
  );
});

test('a course that fills a graduation gap can be added from the gap', async ({ app, page }) => {
  await app.signIn({ path: 'enrolment' });
  await app.pressButton(/^Free electives.*courses offered/);

  await app.pressButton('Add Web Design 0902');

  await expect(page.getByRole('button', { name: 'Copy code 0902' })).toBeVisible();
});
