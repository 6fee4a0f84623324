import AxeBuilder from '@axe-core/playwright';
import { destinations } from '../../src/shared/navigation/destinations';
import { expect, test } from './support/fixtures';

/** Runs in the page: the texts that extend past the window and cannot be scrolled into view. */
function listOverflowingTexts() {
  const isInScroller = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      element =>
        element.getBoundingClientRect().right > window.innerWidth && !isInScroller(element),
    )
    .map(element => element.textContent);
}

test.use({ viewport: { width: 320, height: 640 } });

test('every destination fits 320 points and has no serious accessibility violation', async ({
  app,
  page,
}) => {
  test.setTimeout(Object.keys(destinations).length * 30_000);
  await app.signIn();

  for (const { path } of Object.values(destinations)) {
    await app.launch({ path });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousViolations = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(
        seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
        path,
      )
      .toEqual([]);
    expect.soft(await page.evaluate(listOverflowingTexts), path).toEqual([]);
  }
});
