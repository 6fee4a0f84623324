import { expect, test } from '../../test/browser/support/fixtures';
import { edgeCaseLogin, freshmanLogin } from '../../test/support/logins';
import { captureScreen } from './capture';

const SEND_LABEL = /^(Send request|送出假單)$/;

function createCamera(app, page, testInfo) {
  const capture = async name => {
    // Lets dependent requests start and sheets finish opening.
    await page.waitForTimeout(1200);
    await captureScreen(page, testInfo, `records-${name}`);
  };
  const capturePath = async (path, name = path.replace('/', '-')) => {
    await app.launch({ path });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await capture(name);
  };
  return { capture, capturePath };
}

test('grades and graduation', async ({ app, page }, testInfo) => {
  test.slow();
  const { capturePath } = createCamera(app, page, testInfo);
  await app.signIn();
  for (const path of [
    'records',
    'grades',
    'grades/analysis',
    'grades/target',
    'grades/estimate',
    'graduation',
    'graduation/courses',
    'graduation/curriculum',
  ]) {
    await capturePath(path);
  }
  await capturePath('grades?term=115-1', 'grades-midterm');
});

test('attendance, leave and documents', async ({ app, page, school }, testInfo) => {
  test.slow();
  const { capture, capturePath } = createCamera(app, page, testInfo);
  await app.signIn();
  await capturePath('attendance');
  await page.getByRole('radio').nth(1).click();
  await capture('attendance-records');
  await page.getByRole('radio').nth(2).click();
  await capture('attendance-all-terms');

  await capturePath('leave');
  await app.pressButton(/婚禮/);
  await capture('leave-request');

  await school.sendCommand('records', { refusesSameDayLeave: true });
  await capturePath('leave/sick');
  await app.pressButton(SEND_LABEL);
  await expect(page.getByText(/紙本假單$/)).toBeVisible();
  await capture('leave-refused');

  await app.launch({ path: 'documents' });
  await page.getByRole('button', { name: /PDF/ }).first().click();
  await expect(page.getByText(/kB/)).toBeVisible();
  await capture('documents');
});

test('a freshman’s records', async ({ app, page }, testInfo) => {
  await app.signIn({ login: freshmanLogin });
  await createCamera(app, page, testInfo).capturePath('records', 'freshman');
});

test('unusual marks on a small phone', async ({ app, page, school }, testInfo) => {
  const { capturePath } = createCamera(app, page, testInfo);
  await page.setViewportSize({ width: 320, height: 640 });
  await school.sendCommand('records', { gradeStage: 'final' });
  await app.signIn({ login: edgeCaseLogin });
  for (const path of ['graduation', 'grades', 'attendance'])
    await capturePath(path, `small-${path}`);
});
