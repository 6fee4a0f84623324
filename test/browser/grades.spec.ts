import { readFileSync } from 'node:fs';
import { edgeCaseLogin } from '../support/logins';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';

const RED = 'rgb(185, 28, 28)';

test('the Records tab summarizes each record', async ({ app, page }) => {
  await app.signIn();

  await page.getByRole('tab', { name: 'Records' }).click();

  await expect(page.getByRole('group', { name: 'Average, 114-2' })).toContainText('84.2▲ 3.4');
  await expect(page.getByRole('group', { name: '75 of 128 credits' })).toContainText('June 2028');
  await expect(page.getByRole('button', { name: /^2 left Art and Society/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^1 pending/ })).toBeVisible();
});

test('a failing midterm is labeled and red until the final mark is out', async ({ app }) => {
  await app.signIn({ path: 'grades?term=115-1' });

  const courses = app.getSection('Courses, 115-1');
  await expect(courses).toContainText('below 60Midterm56');
  await expect(courses.getByText('56', { exact: true })).toHaveCSS('color', RED);
});

test('hidden marks stay hidden after a relaunch', async ({ app, page }) => {
  await app.signIn({ path: 'grades' });
  await page.getByRole('switch', { name: /Hide marks/ }).click();
  await expect(page.getByRole('button', { name: 'Show marks' })).toBeVisible();

  await app.launch({ path: 'records' });

  await expect(page.getByRole('group', { name: 'Average, 114-2' })).toContainText('••');
  await expect(page.getByText('84.2')).toHaveCount(0);
});

test('acceptance 5: the calculator shows the required average or "Not reachable"', async ({
  app,
  page,
}) => {
  await app.signIn({ path: 'grades/target' });
  const answer = app.getSection('To reach your target');
  // (85 × (80 + 53) − 6520) / 53 = 90.28
  await expect(answer).toContainText('You need 90.3');

  await page.getByRole('textbox', { name: 'Target average' }).fill('95');

  await expect(answer).toContainText('Not reachable');
});

test('the course estimate uses the syllabus’s weights and the school’s midterm', async ({
  app,
  page,
}) => {
  await app.signIn({ path: 'grades/estimate?course=115-1:0107' });

  await expect(page.getByRole('textbox', { name: 'Mark for Midterm exam' })).toHaveValue('56');
  // (60 × 100 − 56 × 30) / 70 = 61.71
  await expect(page.getByText('You need 61.8')).toBeVisible();
  await expect(page.getByText('on average over the remaining 70%')).toBeVisible();
});

test('a linked course’s chip is scrolled into view', async ({ app, page }) => {
  await app.signIn({ path: 'grades/estimate?course=115-1:0107' });

  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 0.99 });
});

test('acceptance 8: offline, Grades shows the cached marks under a banner', async ({
  app,
  context,
  page,
}) => {
  await app.signIn({ path: 'grades' });
  await expect(app.getSection('Courses, 114-2')).toBeVisible();

  await disconnectNetwork(context);
  await page.getByRole('radio', { name: '113-2' }).click();

  await expect(app.getSection('Courses, 113-2')).toContainText('passed on a retake45');
  await expect(page.getByRole('status').getByText(/Offline · updated/)).toBeVisible();
});

test('the audit exports a PDF', async ({ app, page }, testInfo) => {
  await app.signIn({ path: 'graduation' });
  await app.pressButton(/Add a threshold/);
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>英語檢定</b> B1');
  await app.pressButton(/^Add$/);
  await page.getByRole('checkbox', { name: '<b>英語檢定</b> B1' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Export PDF'),
  ]);

  const pdfPath = testInfo.outputPath('audit.pdf');
  await download.saveAs(pdfPath);
  expect(readFileSync(pdfPath, 'latin1').slice(0, 5)).toBe('%PDF-');
});

test('a student without a curriculum enters the programme’s requirements', async ({
  app,
  page,
}) => {
  await app.signIn({ login: edgeCaseLogin, path: 'graduation' });
  await app.pressButton('Set up my curriculum');
  await app.pressButton('Enter my requirements');
  await page.getByLabel('Total credits').fill('132');
  await page.getByLabel('Required courses, one a line').fill('運動處方');

  await app.pressButton('Save');
  await app.pressButton(/^Back$/);

  await expect(page.getByRole('group', { name: '0 of 132 credits' })).toBeVisible();
  await expect(app.getSection('Still missing')).toContainText(
    'Exercise Prescriptionoffered next term',
  );
});
