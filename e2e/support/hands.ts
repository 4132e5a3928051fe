import { setTimeout as pause } from 'node:timers/promises';

const SAME_TAP_MS = 520;
const clickedAt = new WeakMap();
let isSteady = false;

/** In the page: whether the app would take a click on this node for the last one's echo. */
const isWhereLastClickFell = (node) => {
  if (!window.followsClicks) {
    window.followsClicks = true;
    addEventListener(
      'pointerup',
      (click) =>
        // The app does not count a tap into a field.
        click.isTrusted &&
        !click.target.matches('input, textarea') &&
        Object.assign(window, { lastClick: click, lastClickTime: click.timeStamp }),
      true,
    );
  }
  node.scrollIntoViewIfNeeded();
  const { left, right, top, bottom } = node.getBoundingClientRect();
  const { clientX: x, clientY: y, target } = window.lastClick ?? {};
  return node.contains(target ?? null) || Math.hypot(x - (left + right) / 2, y - (top + bottom) / 2) < 100;
};

/** Playwright taps faster than any patient. From now on it waits, where the app would count two taps as one. */
export const steadyTheHand = (page) => {
  const locator = Object.getPrototypeOf(page.locator('html'));
  for (const name of isSteady ? [] : ['click', 'tap', 'check']) {
    const act = locator[name];
    locator[name] = async function (options) {
      if (await this.evaluate(isWhereLastClickFell, undefined, { timeout: options?.timeout })) {
        await pause(Math.max(0, (clickedAt.get(this.page()) ?? 0) + SAME_TAP_MS - Date.now()));
      }
      await act.call(this, options);
      clickedAt.set(this.page(), Date.now());
    };
  }
  isSteady = true;
};

/** Two real clicks on one spot. They carry their own times, so a busy machine cannot stretch the gap. */
export const doubleTap = async (target, { gap = 200, height = 0.5 } = {}) => {
  const page = target.page();
  await pause(Math.max(0, (clickedAt.get(page) ?? 0) + SAME_TAP_MS - Date.now()));
  await target.click({ trial: true });
  const box = await target.boundingBox();
  const browser = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const after of [0, gap]) {
    await pause(Math.max(0, start + after - Date.now()));
    const touch = {
      x: box.x + box.width / 2,
      y: box.y + box.height * height,
      button: 'left',
      clickCount: 1,
      timestamp: (start + after) / 1000,
    };
    await browser.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...touch });
    await browser.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...touch });
  }
  await browser.detach();
  clickedAt.set(page, Date.now());
};
