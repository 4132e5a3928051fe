import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { layoutFaults } from './layoutFaults';

const SMALL = { width: 320, height: 568 };
const LARGE = { width: 430, height: 932 };
const KEYBOARD_HEIGHT = 253;

const DISPLAYS = [
  { size: LARGE, text: 200 },
  { size: SMALL, text: 200 },
  { size: SMALL, text: 100 },
  { size: LARGE, text: 100 },
];

const show = async (page, { size, text }) => {
  await page.setViewportSize(size);
  await page.evaluate((percent) => (document.documentElement.style.fontSize = `${percent}%`), text);
};

const namesOfCovered = (nodes) =>
  nodes
    .filter((node) => {
      const { left, right, top, bottom } = node.getBoundingClientRect();
      return [top + 4, bottom - 4].some((y) => !node.contains(document.elementFromPoint((left + right) / 2, y)));
    })
    .map((node) => node.ariaLabel);

/** Focuses each field in turn, and shrinks the page as Chrome does for a keyboard. */
const keyboardFaults = async (page, scope, display) => {
  const faults = [];
  for (const field of await scope.locator('textarea, input:not([type=date], [type=time])').all()) {
    await field.focus();
    await page.setViewportSize({ ...display.size, height: display.size.height - KEYBOARD_HEIGHT });
    // Looked up anew each time, since a footer can give up a button to make room.
    const needed = field.or(scope.getByTestId('footer').getByRole('button'));
    let covered;
    await expect
      .poll(async () => (covered = await needed.evaluateAll(namesOfCovered)), { intervals: [30], timeout: 3000 })
      .toEqual([])
      .catch(() => faults.push(...covered.map((name) => `the keyboard hides “${name}”`)));
    await page.setViewportSize(display.size);
    await field.blur();
  }
  return faults;
};

const savePicture = async (page, { size }, path) => {
  const hidden = await page.evaluate(() =>
    Math.max(...[...document.querySelectorAll('div')].map((node) => node.scrollHeight - node.clientHeight)),
  );
  await page.setViewportSize({ ...size, height: size.height + Math.min(hidden, 1000) });
  await page.evaluate(layoutFaults);
  await page.screenshot({ path });
  await page.setViewportSize(size);
};

/** Everything wrong with what is showing, on each display. With SWEEP_PICTURES it also saves pictures in that folder. */
export const inspect = async (page, scope, name) => {
  const faults = [];
  for (const display of DISPLAYS) {
    await show(page, display);
    const found = await page.evaluate(layoutFaults);
    const { size, text } = display;
    if (process.env.SWEEP_PICTURES) {
      await savePicture(page, display, `${process.env.SWEEP_PICTURES}/${name} ${size.width} ${text}.png`);
    }
    if (size === SMALL) found.push(...(await keyboardFaults(page, scope, display)));
    faults.push(...found.map((fault) => `${name}, ${size.width} wide at ${text} %: ${fault}`));
  }
  // A report's pages are drawn in a sandbox, which axe cannot enter.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return [...faults, ...violations.map(({ id, nodes }) => `${name}: axe's ${id} at ${nodes[0].html}`)];
};
