import { expect } from '@playwright/test';

const LIFT_TIMEOUT_MS = 1500;

/** Holds `row` until it grows. A sortable list ignores presses until it has measured its rows. */
async function liftRow(row) {
  const { mouse } = row.page();
  await expect(async () => {
    await mouse.up();
    await row.hover();
    const { width } = await row.boundingBox();
    await mouse.down();
    await expect
      .poll(async () => (await row.boundingBox()).width, { timeout: LIFT_TIMEOUT_MS })
      .toBeGreaterThan(width);
  }).toPass();
}

/** Drags `row` of a sortable list upwards, to the index of `targetRow`. */
export async function dragRowAbove(row, targetRow) {
  const { mouse } = row.page();
  await liftRow(row);
  const { x, y } = await targetRow.boundingBox();
  await mouse.move(x + 20, y, { steps: 20 });
  await expect.poll(async () => (await targetRow.boundingBox()).y).toBeGreaterThan(y + 10);
  await mouse.up();
}
