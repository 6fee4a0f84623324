export const LANDSCAPE_VIEWPORT = { width: 1180, height: 820 };
export const PORTRAIT_VIEWPORT = { width: 768, height: 1024 };
export const SPLIT_VIEWPORT = { width: 400, height: 820 };

const HOLD_MS = 800;

export const getSidebarButton = (page, name) =>
  page.getByRole('navigation').getByRole('button', { name });

/** Holds `source` until it lifts, and releases it over `target`. */
export async function dragOnto(source, target, beforeRelease) {
  const page = source.page();
  await source.hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  await beforeRelease?.();
  await page.mouse.up();
}
