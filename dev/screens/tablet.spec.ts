import { test } from '../../test/browser/support/fixtures';
import { dragOnto, LANDSCAPE_VIEWPORT, PORTRAIT_VIEWPORT } from '../../test/browser/support/tablet';
import { addTask, getTaskRow } from '../../test/browser/support/tasks';

const ANIMATION_MS = 700;

test.use({ viewport: LANDSCAPE_VIEWPORT, deviceScaleFactor: 1, actionTimeout: 20_000 });

test('tablet screens', async ({ app, page }, { project }) => {
  // Not `captureScreen`, which stretches the window to the height of its content.
  async function captureWindow(name) {
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({
      path: `screenshots/${project.name}/tablet-${page.viewportSize().width}-${name}.png`,
    });
  }

  async function captureOrientations(name) {
    await page.waitForLoadState('networkidle');
    for (const viewport of [PORTRAIT_VIEWPORT, LANDSCAPE_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await captureWindow(name);
    }
  }

  await app.signIn();
  await captureOrientations('today');
  await app.pressButton(/Keyboard shortcuts|鍵盤快速鍵/);
  await captureWindow('shortcuts');

  await app.launch({ path: 'campus' });
  await captureOrientations('campus');
  await app.pressButton(/Edit pins|編輯釘選/);
  await captureWindow('pins');

  await app.launch({ path: 'timetable' });
  await page
    .getByRole('button', { name: /^(Data Structures|資料結構)/ })
    .first()
    .click();
  await captureOrientations('course');

  await app.launch({ path: 'news' });
  await page.getByText('115-1 期中考試注意事項').click();
  await captureOrientations('article');

  await app.launch({ path: 'offerings' });
  await captureOrientations('offerings');

  await app.launch({ path: 'tasks' });
  await addTask({ app, page }, { title: 'Museum visit essay' });
  await captureOrientations('tasks');
  await dragOnto(getTaskRow(page, 'Museum'), page.getByRole('group', { name: /29/ }), () =>
    captureWindow('drag'),
  );
});
