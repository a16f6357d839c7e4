import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/fixtures';
import { applyFontScale } from './font-scale';

const LARGE_FONT_SCALE = 1.3;

function waitForLayout(page) {
  // A resize reaches `onLayout` after one frame, and its render is painted in the next.
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function captureLargeText(page, name) {
  const restoreFontScale = await page.evaluateHandle(applyFontScale, LARGE_FONT_SCALE);
  await waitForLayout(page);
  await page.screenshot({ path: `screenshots/large-text/${name}.png`, caret: 'hide' });
  await restoreFontScale.evaluate((restore) => restore());
  await waitForLayout(page);
}

/**
 * Writes `screenshots/<size>/<name>.png`, and fails on a serious accessibility violation. The small
 * phone is also captured with 130% text.
 */
export async function captureScreen(phone, name) {
  const size = test.info().project.name.replace('screenshots-', '');
  const { violations } = await new AxeBuilder({ page: phone.page }).setLegacyMode().analyze();
  await phone.page.screenshot({ path: `screenshots/${size}/${name}.png`, caret: 'hide' });
  if (size === 'small') await captureLargeText(phone.page, name);
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${name}: ${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    );
  expect.soft(serious).toEqual([]);
}

/** Scrolls the screen's content down by about one screen, then captures it. */
export async function captureScrolled(phone, name) {
  await phone.screen.evaluate((screen) => {
    const scroller = [...screen.querySelectorAll('div')].find(
      (element) =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto',
    );
    if (scroller) scroller.scrollTop += scroller.clientHeight * 0.9;
  });
  await captureScreen(phone, name);
}
