import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/fixtures';

/** Writes `screenshots/<size>/<name>.png`, and fails on a serious accessibility violation. */
export async function captureScreen(phone, name) {
  const size = test.info().project.name.replace('screenshots-', '');
  const { violations } = await new AxeBuilder({ page: phone.page }).setLegacyMode().analyze();
  await phone.page.screenshot({ path: `screenshots/${size}/${name}.png`, caret: 'hide' });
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
