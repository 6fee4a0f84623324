import { expect, test } from '../../test/browser/support/fixtures';
import { edgeCaseLogin } from '../../test/support/logins';
import { captureScreen } from './capture';

const COURSE_PATH = 'course?id=115-1:0101';

test.describe.configure({ timeout: 180_000 });

function createCamera({ app, page }, testInfo) {
  const capture = name => captureScreen(page, testInfo, `timetable-${name}`);
  return {
    capture,
    async capturePath(name, path) {
      await app.launch({ path });
      await expect(page.getByRole('heading').first()).toBeVisible();
      await capture(name);
    },
    async captureSheet(name, buttonName) {
      await app.pressButton(buttonName);
      await page.getByRole('dialog').getByRole('heading').first().hover();
      await page.screenshot({ path: `screenshots/${testInfo.project.name}/timetable-${name}.png` });
      await app.pressButton(/^(Close|關閉)$/);
    },
  };
}

test('timetable views', async ({ app, page }, testInfo) => {
  const camera = createCamera({ app, page }, testInfo);
  await app.signIn();
  await camera.capturePath('holiday', 'timetable?date=2026-09-24');
  await camera.capturePath('week', 'timetable');
  await camera.captureSheet('terms', /Week and term|週次與學期/);
  await camera.captureSheet('options', /Timetable options|課表選項/);
  await camera.captureSheet('entry', /Add a weekly entry|新增每週行程/);
  await page.getByRole('radio', { name: /^(Day|日)$/ }).click();
  await camera.capturePath('day', 'timetable');
  await camera.capturePath('export', 'timetable/export');
  await camera.capturePath('calendar', 'calendar');
  await page.getByRole('radio', { name: /^(List|清單)$/ }).click();
  await camera.capture('calendar-list');
});

test('timetable course', async ({ app, page }, testInfo) => {
  const camera = createCamera({ app, page }, testInfo);
  await app.signIn({ path: 'textbooks' });
  await expect(page.getByText(/9 of 9|9／9/)).toBeVisible();
  await camera.capture('textbooks');
  for (const tab of ['info', 'syllabus', 'folder', 'tasks']) {
    await camera.capturePath(`course-${tab}`, `${COURSE_PATH}&tab=${tab}`);
  }
});

for (const [name, login] of Object.entries({ usual: undefined, crowded: edgeCaseLogin })) {
  test(`timetable images of a ${name} week`, async ({ app, page }, testInfo) => {
    const camera = createCamera({ app, page }, testInfo);
    await app.signIn({ login });
    await camera.capturePath(`${name}-week`, 'timetable');
    await camera.capturePath(`${name}-image`, 'timetable/image');
    for (const [index, style] of (await page.getByRole('radio').all()).entries()) {
      await style.click();
      const download = page.waitForEvent('download');
      await app.pressButton(/^(Share|分享)$/);
      await (
        await download
      ).saveAs(`screenshots/${testInfo.project.name}/timetable-${name}-${index}.png`);
    }
  });
}
