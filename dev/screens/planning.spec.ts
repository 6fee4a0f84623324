import { expect, test } from '../../test/browser/support/fixtures';
import {
  addTrialCourse,
  createClassmateCode,
  scanText,
  searchCatalog,
} from '../../test/browser/support/planning';
import { captureScreen } from './capture';

const TIMEOUT_MS = 240_000;

test('planning a term', async ({ app, page }, testInfo) => {
  test.setTimeout(TIMEOUT_MS);
  await app.signIn({ path: 'offerings' });
  for (const code of ['0901', '0905', '1003']) await addTrialCourse(page, code);
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: TIMEOUT_MS });
  await searchCatalog(page, '090 資科');
  await expect(page.getByText(/Compilers|編譯器/).first()).toBeVisible();
  await captureScreen(page, testInfo, 'offerings-results');

  await app.pressButton(/^(Compilers|編譯器)/);
  await expect(page.getByRole('button', { name: /Add to trial|加入模擬課表/ })).toBeInViewport({
    ratio: 1,
  });
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await captureScreen(page, testInfo, 'offerings-sheet');

  for (const path of ['offerings/trial', 'enrolment']) {
    await app.launch({ path });
    await expect(page.getByRole('button', { name: /Swap section|^換班/ }).first()).toBeVisible();
    await captureScreen(page, testInfo, `${path.replace('/', '-')}-planned`);
  }
});

test('rooms and classmates', async ({ app, page }, testInfo) => {
  test.setTimeout(TIMEOUT_MS);
  await app.signIn({ path: 'lookups?teacher=林示範' });
  await expect(page.getByText('計算機概論').first()).toBeVisible();
  await captureScreen(page, testInfo, 'lookups-teacher');

  await app.launch({ path: 'free-rooms?building=G' });
  await expect(page.getByText(/rooms free|間空教室/)).toBeVisible();
  await captureScreen(page, testInfo, 'free-rooms-building');

  await app.launch({ path: 'today' });
  await page.getByText(/Study in|自習/).click();
  await expect(page.getByRole('button', { name: /favourites|最愛/ }).last()).toBeInViewport({
    ratio: 1,
  });
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await captureScreen(page, testInfo, 'today-gap');

  await app.launch({ path: 'classmates' });
  await page.getByLabel(/Nickname|暱稱/).fill('Yu-ting');
  await captureScreen(page, testInfo, 'classmates-code');
  const codes = [
    createClassmateCode('Mei', [
      [1, 3, 4],
      [3, 3, 4],
      [4, 6, 8],
      [5, 1, 2],
    ]),
    createClassmateCode('阿哲', [
      [2, 1, 2],
      [2, 6, 7],
      [5, 6, 7],
    ]),
  ];
  for (const code of codes) {
    await page.getByRole('radio', { name: /Scan|掃描/ }).click();
    await captureScreen(page, testInfo, 'classmates-scan');
    await scanText(page, code);
    await expect(page.getByRole('radio', { name: /Compare|比對/ })).toBeChecked();
  }
  await expect(page.getByRole('checkbox', { name: '阿哲' })).toBeVisible();
  await captureScreen(page, testInfo, 'classmates-compare');
});
