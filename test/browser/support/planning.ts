import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { encodeTimetable } from '../../../src/features/classmates/model/timetableCode';

// Without this override the library downloads its binary from a CDN.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) },
});

export function searchCatalog(page, query) {
  return page.getByLabel(/^(Name, teacher|課名、教師)/).fill(query);
}

/** The offerings screen must be open. */
export async function addTrialCourse(page, code) {
  await searchCatalog(page, code);
  await page.getByRole('button', { name: new RegExp(`^(Add|加入).*${code}`) }).click();
  await expect(
    page.getByRole('button', { name: new RegExp(`^(Remove|移除).*${code}`) }),
  ).toBeVisible();
}

export function scanImage(page, buffer) {
  return page
    .getByLabel('Choose a picture')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer });
}

export async function scanText(page, text) {
  const { image } = await writeBarcode(text, { format: 'QRCode', scale: 4 });
  await scanImage(page, Buffer.from(await image.arrayBuffer()));
}

/** Each of `ranges` is `[weekday, periodStart, periodEnd]`. */
export function createClassmateCode(nickname, ranges) {
  const slots = ranges.map(([weekday, periodStart, periodEnd]) => ({
    weekday,
    periodStart,
    periodEnd,
    weeks: 'every',
    courseName: '',
  }));
  return encodeTimetable({ id: nickname, nickname, termId: '115-1', slots });
}
