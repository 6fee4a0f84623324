import { edgeCaseLogin } from '../support/logins';
import { parseTaipeiTime } from '../support/time';
import { expect, test } from './support/fixtures';
import { addTrialCourse } from './support/planning';

const GRAY_TINT = 'rgb(238, 240, 242)';

const getBlock = (page, name) => page.getByRole('button', { name });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function swipeLeft(page) {
  await page.mouse.move(330, 420);
  await page.mouse.down();
  await page.mouse.move(100, 420, { steps: 10 });
  await page.mouse.up();
}

test('the week shows the time, and a swipe leads to a week with a holiday', async ({
  app,
  page,
}) => {
  await app.signIn({ path: 'timetable' });
  await expect(getBlock(page, 'Digital Logic · G415 · Mon · Periods 2–4')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Now, 09:4/ })).toBeVisible();

  await swipeLeft(page);

  await expect(page.getByText('115-1 · Week 8')).toBeVisible();
  await expect(page.getByText('Mon 26 Oct · Retrocession Day')).toBeVisible();
  await expect(getBlock(page, 'Digital Logic')).toHaveCount(0);
});

test('a day’s header opens the day view, and a swipe leads to the next day', async ({
  app,
  page,
}) => {
  await app.signIn({ path: 'timetable' });
  await app.pressButton('Tue 20 Oct');
  await expect(page.getByText('Free for 1 h 10 min')).toBeVisible();

  await swipeLeft(page);

  await expect(page.getByRole('heading', { name: 'Wed 21 Oct' })).toBeVisible();
  await expect(getBlock(page, 'Discrete Maths')).toBeVisible();
});

test('acceptance 7: a calendar cancellation greys the class on the timetable', async ({
  app,
  page,
}) => {
  await app.signIn({ now: '2026-09-24 07:30' });

  await app.getSection('Today’s classes').getByRole('button', { name: 'Timetable' }).click();

  await expect(getBlock(page, 'Data Structures Lab · Cancelled')).toHaveCSS(
    'background-color',
    GRAY_TINT,
  );
  await expect(page.getByText('Thu 24 Sep · Classes cancelled')).toBeVisible();
});

test('clashes, Saturday, evening, odd-week and untimed classes are all shown', async ({
  app,
  page,
}) => {
  await app.signIn({ login: edgeCaseLogin, path: 'timetable' });

  await expect(getBlock(page, /Clash$/)).toHaveText([
    /^Interdisc\w*\. Body/,
    /Everyday Statistics/,
  ]);
  await expect(getBlock(page, /Outdoor Leadership.* Sat · Periods 2–4/)).toBeVisible();
  await expect(getBlock(page, /Athletic Training.* Periods 11–13/)).toBeVisible();
  await expect(getBlock(page, 'University Life')).toBeVisible();
  await expect(getBlock(page, 'Fitness Assessment')).toHaveCount(0);
  await expect(app.getSection('No fixed time')).toContainText('Research Project2 credits');
  for (const block of await getBlock(page, /Clash$/).all()) await block.click({ trial: true });
});

test('a trial course is dashed, and both sides of its clash are marked', async ({ app, page }) => {
  await app.signIn({ path: 'offerings' });
  await addTrialCourse(page, '0901');

  await app.launch({ path: 'timetable' });

  await expect(getBlock(page, /^Web Design · Trial.*Clash$/)).toHaveCSS('border-style', 'dashed');
  await expect(getBlock(page, /^Digital Logic.*Clash$/)).toBeVisible();
});

test('a block opens its course at the week on screen', async ({ app, page }) => {
  await app.signIn({ path: 'timetable' });
  await app.pressButton('Next week');

  await getBlock(page, 'Linear Algebra').click();

  await expect(page.getByRole('button', { name: 'Tue 27 Oct, 13:10–15:00' })).toBeVisible();
});

test('the term picker opens a past term, and its courses open', async ({ app, page }) => {
  await app.signIn({ path: 'timetable' });

  await app.pressButton('Week and term');
  await page.getByRole('radio', { name: '113-1 · Autumn 2024' }).click();
  await getBlock(page, 'Calculus I').click();

  await expect(page.getByText('微積分(I) · Wed 09:10–12:00')).toBeVisible();
});

test('the first weekday is kept across a relaunch', async ({ app, page }) => {
  await app.signIn({ path: 'timetable' });
  await app.pressButton('Timetable options');
  await app.pressButton('First day of the week');
  await page.getByRole('radio', { name: 'Sun' }).click();
  await expect(page.getByText('18 Oct–24 Oct')).toBeVisible();

  await app.launch({ path: 'timetable' });

  await expect(page.getByText('18 Oct–24 Oct')).toBeVisible();
});

test('an own entry reaches Today and reminders', async ({ app, page }) => {
  await app.signIn();
  await app.pressButton('Turn on reminders');
  await openTab(page, 'Timetable');
  await app.pressButton('Add a weekly entry');
  await page.getByLabel('Name').fill('Café shift');
  await app.pressButton('Save');
  await expect(page.getByText('Choose at least one day')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Tue' }).click();
  await app.pressButton('Save');
  await openTab(page, 'Today');

  await expect(app.getSection('Today’s classes')).toContainText('18:0020:00Café shift');
  await expect
    .poll(
      async () =>
        (await app.listNotifications()).find(({ title }) => title.includes('Café shift'))?.fireAt,
    )
    .toBe(parseTaipeiTime('2026-10-20 17:50'));
});

test('a corrected room and a hidden course survive a refresh', async ({ app, page, school }) => {
  await app.signIn({ path: 'course?id=115-1:0105' });
  await app.pressButton('Correct the room');
  await page.getByLabel('Wed 13:10–16:00').fill(' ｃ４０１ ');
  await app.pressButton('Save');
  await expect(page.getByText('The school lists G508')).toBeVisible();
  await app.launch({ path: 'course?id=115-1:0106' });
  await page.getByRole('switch', { name: 'Hide this course' }).click();
  await expect(page.getByRole('switch', { name: 'Hide this course' })).toBeChecked();

  await app.launch({ now: '2026-10-21 07:00' });

  await expect.poll(() => school.countRequests('ag222.jsp')).toBe(2);
  await expect(app.statusCard).toContainText(/離散數學.*C401/);
});

test('an empty response keeps the timetable and its fetch time', async ({ app, page, school }) => {
  await app.signIn({ now: '2026-10-20 09:45' });
  await app.quit();
  await school.configure({ responseOverrides: { 'ag222.jsp': '學生目前無選課資料!' } });

  await app.launch({ path: 'timetable', now: '2026-10-21 07:00' });

  await expect(page.getByText('The school returned nothing this time')).toBeVisible();
  await expect(page.getByText('Showing the copy from 20 Oct, 09:45.')).toBeVisible();
  await expect(getBlock(page, /Periods/)).toHaveCount(8);
});

// A browser has no font scale. Half the width gives text the same share of a 360-point screen.
test('at the equivalent of 200% text, no block cuts off its text', async ({ app, page }) => {
  await app.signIn({ path: 'timetable' });
  await expect(getBlock(page, 'Data Structures Lab')).toBeVisible();

  await page.setViewportSize({ width: 180, height: 400 });

  const listClippedTexts = texts =>
    texts.filter(text => text.scrollHeight > text.clientHeight + 1).map(text => text.textContent);
  await expect(getBlock(page, 'Digital Logic')).toHaveCSS('width', '66px');
  expect(
    await getBlock(page, /Periods/)
      .locator('[dir]')
      .evaluateAll(listClippedTexts),
  ).toEqual([]);
});
