import { test } from '../../test/browser/support/fixtures';
import { captureScreen } from './capture';

const SHEET_ANIMATION_MS = 600;

/** A screenshot's name, its path, and the controls to press first, by role and name. */
const SCENES = {
  dev: [
    ['campus', 'campus'],
    ['map', 'map'],
    ['map-route', 'map?campus=A&room=S208'],
    ['map-plan', 'map?campus=A&room=G313', ['button', /Floor plan|樓層圖/]],
    ['map-tianmu', 'map?campus=B&room=Bb204'],
    ['map-free-rooms', 'map', ['radio', /Free rooms|空教室/]],
    ['map-events', 'map', ['radio', /Events today|今日活動/]],
    ['food', 'food'],
    ['food-map', 'food', ['button', /Show map|顯示地圖/]],
    ['food-place', 'food', ['button', /^(Example Canteen|範例學生餐廳)/]],
    ['food-form', 'food/place', ['button', /Add hours|新增營業時間/]],
    ['wheel', 'food/wheel'],
    ['directory', 'directory'],
    ['emergency', 'emergency'],
    ['wifi', 'wifi'],
    ['wifi-guide', 'wifi', ['button', /eduroam/]],
    ['services', 'services'],
    ['tuition', 'services/tuition', ['button', /Example science|範例理學院/]],
    ['fitness', 'services/fitness'],
  ],
  shipped: [
    ['campus', 'campus'],
    ['food', 'food'],
    ['food-open', 'food', ['checkbox', /Open now|營業中/]],
    ['emergency', 'emergency'],
    ['wifi', 'wifi'],
    ['tuition', 'services/tuition'],
  ],
};

for (const [campusData, scenes] of Object.entries(SCENES)) {
  test(`places with ${campusData} data`, async ({ app, page }, testInfo) => {
    test.setTimeout(scenes.length * 20_000);
    await app.signIn({ campusData });

    for (const [name, path, control] of scenes) {
      await app.launch({ path });
      if (control) await page.getByRole(control[0], { name: control[1] }).click();
      await page.waitForTimeout(SHEET_ANIMATION_MS);
      await captureScreen(page, testInfo, `places-${campusData}-${name}`);
    }
  });
}
