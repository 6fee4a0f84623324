import { renderPage, renderTable } from '../../dev/school/sis/markup';
import { thirdYearLogin } from '../support/logins';
import { expect, test } from './support/fixtures';
import { createClassmateCode, scanImage, scanText } from './support/planning';

/** Twelve 2-credit courses and a 1-credit course, all with long names. */
function renderFullTimetable() {
  const rows = Array.from({ length: 13 }, (_, index) => [
    String(8000 + index),
    `第${index + 1}門跨領域身體美學與當代展演實務`,
    index === 0 ? '1.0' : '2.0',
    `林示範 (${'一二三四五'[index % 5]})${['1-2', '3-4', '6-7'][Math.floor(index / 5)]}(博愛G312)`,
  ]);
  return renderPage(renderTable(['選課代碼', '科目名稱', '學分', '上課教師/時間/教室'], rows));
}

test('acceptance 12: a denied camera leads to Settings', async ({ app, page }) => {
  await app.signIn({ path: 'classmates?view=scan', permission: 'denied' });
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await app.pressButton('Open Settings');

  await expect(page.getByText('System settings')).toBeVisible();
});

test('the code of a 25-credit timetable decodes from a screenshot', async ({
  app,
  page,
  school,
}) => {
  await school.configure({ responseOverrides: { 'ag222.jsp': renderFullTimetable() } });
  await app.signIn({ path: 'classmates' });
  await page.getByLabel('Nickname').fill('小美 🎈');
  await page.getByRole('switch', { name: 'Include course names' }).click();
  await expect(page.getByRole('switch', { name: 'Include course names' })).toBeChecked();
  const screenshot = await page.screenshot();

  await page.getByRole('radio', { name: 'Scan' }).click();
  await scanImage(page, screenshot);

  await expect(page.getByRole('group', { name: /^Me, 小美 🎈 · 第\d+門/ })).toHaveCount(13);
});

test('a shared free period opens room booking with its time', async ({ app, page }) => {
  await app.signIn({ path: 'classmates?view=scan' });
  await scanText(page, createClassmateCode('Mei', [[3, 5, 5]]));

  await app.pressButton(/^Tomorrow, 10:10–12:00/);

  await expect(page).toHaveURL(/rooms\?date=2026-10-21&start=10%3A10&end=12%3A00/);
});

test('a foreign code gets a message', async ({ app, page }) => {
  await app.signIn({ path: 'classmates?view=scan' });

  await scanText(page, 'WIFI:S:Cafe;;');

  await expect(page.getByRole('alert')).toContainText('That isn’t a Nextbell timetable code');
});

test('the student ID is refused as a nickname', async ({ app, page }) => {
  await app.signIn({ path: 'classmates' });

  await page.getByLabel('Nickname').fill(thirdYearLogin.studentId.toLowerCase());

  await expect(page.getByRole('alert')).toHaveText('Leave your student ID out of the nickname');
});
