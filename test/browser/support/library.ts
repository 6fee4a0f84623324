import { expect } from '@playwright/test';
import { thirdYearLogin } from '../../support/logins';

export async function submitLibraryPassword({ app, page }, password) {
  await page.getByLabel(/^(Library password|圖書館密碼)$/).fill(password);
  await app.pressButton(/^(Connect|連結)$/);
}

/** Signs in, opens `path`, and answers its request for the library password. */
export async function connectLibrary(
  { app, page },
  { login = thirdYearLogin, path = 'library/loans', ...launchOptions } = {},
) {
  await app.signIn({ login, path, ...launchOptions });
  await submitLibraryPassword({ app, page }, login.libraryPassword);
  await expect(page.getByLabel(/^(Library password|圖書館密碼)$/)).toBeHidden();
}

/** Drags across the timeline of a weekday, which runs from 08:30 to 20:30. Hours are decimal. */
export async function dragTimeline(page, fromHour, toHour) {
  const track = page.getByRole('img', { name: /^(Free times|可預約時段)/ });
  await track.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await track.boundingBox();
  const toX = hour => x + (width * (hour - 8.5)) / 12;
  await page.mouse.move(toX(fromHour), y + height / 2);
  await page.mouse.down();
  await page.mouse.move(toX(toHour), y + height / 2, { steps: 15 });
  await page.mouse.up();
}
