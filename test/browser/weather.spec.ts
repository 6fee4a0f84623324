import { edgeCaseLogin } from '../support/logins';
import { expect, test } from './support/fixtures';

test('advises an umbrella at a 50% chance of rain', async ({ app, school }) => {
  await school.sendCommand('feeds', { rainPercent: 50 });

  await app.signIn({ now: '2026-10-20 13:30' });

  await expect(app.getSection('Weather')).toContainText(
    'Take an umbrellaRain is likely on your way home',
  );
});

test('ignores rain that starts after the trip home', async ({ app }) => {
  await app.signIn({ login: edgeCaseLogin, now: '2026-10-20 13:30' });

  await expect(app.getSection('Weather')).toContainText(/70%.*No umbrella needed/);
});

test('follows the campus of the next class', async ({ app }) => {
  await app.signIn({ login: edgeCaseLogin, now: '2026-10-21 15:00' });

  await expect(app.getSection('Weather · Tianmu')).toContainText('AQI 58');
});

test('the Weather screen shows three days and the air quality band', async ({ app }) => {
  await app.signIn({ path: 'weather' });

  await expect(app.getSection('3 days')).toContainText(/Today.*70% chance.*Tomorrow.*Thu 22 Oct/);
  await expect(app.getSection('Air quality')).toContainText('AQI 42Good');
});
