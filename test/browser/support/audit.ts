import AxeBuilder from '@axe-core/playwright';
import { translation } from '../../../src/app/locales/en';
import { destinations } from '../../../src/shared/navigation/destinations';

/** Lets deferred content mount after a screen's first frame. */
const SETTLE_DELAY_MS = 150;

const ALL_PATHS = Object.values(destinations).map(({ path }) => path);

/** Runs in the page. A progress bar without a value is a loading skeleton. */
function isScreenSettled() {
  const hasVisibleMatch = selector =>
    [...document.querySelectorAll(selector)].some(
      element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  return (
    hasVisibleMatch('[role="heading"]') &&
    !hasVisibleMatch('[role="progressbar"]:not([aria-valuenow])')
  );
}

/** Runs in the page: texts that are raw translation keys, or that overflow the window. */
function listTextDefects(namespaces) {
  const isInScroller = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  const isOverflowing = element =>
    element.getBoundingClientRect().right > window.innerWidth + 1 && !isInScroller(element);
  const isRawKey = ({ textContent }) =>
    new RegExp(`^(${namespaces.join('|')})(\\.\\w+)+$|{{`).test(textContent);
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(element => element.checkVisibility() && (isOverflowing(element) || isRawKey(element)))
    .map(element => `text: ${element.textContent}`);
}

async function listAccessibilityDefects(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

/** Opens each of `paths` in a signed-in app, and returns the defects found. */
export async function auditDestinations(
  app,
  page,
  { paths = ALL_PATHS, checksAccessibility = false } = {},
) {
  const defects = [];
  for (const path of paths) {
    await app.openLink(path);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.waitForFunction(isScreenSettled).catch(() => defects.push(`${path}: never settles`));

    const pageDefects = [
      ...(await page.evaluate(listTextDefects, Object.keys(translation))),
      ...(checksAccessibility ? await listAccessibilityDefects(page) : []),
    ];
    defects.push(...pageDefects.map(defect => `${path}: ${defect}`));
  }
  return defects;
}
