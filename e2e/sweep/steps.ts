import { expect } from '@playwright/test';
import { button, field, openTab } from '../steps/controls';

// A step takes the test's `{ page, server }`. A plain name or pattern stands for a tap on that button.

const topLayer = async (page) => ((await page.getByRole('dialog').count()) ? page.getByRole('dialog').last() : page);

export const take = async (step, world) =>
  typeof step === 'function'
    ? step(world)
    : button(await topLayer(world.page), step)
        .first()
        .click();

export const tab =
  (name) =>
  ({ page }) =>
    openTab(page, name);

export const choose =
  (name, role = 'radio') =>
  ({ page }) =>
    page.getByRole(role, { name }).first().click();

export const fill =
  (name, text) =>
  ({ page }) =>
    field(page, name).fill(text);

export const see =
  (text) =>
  ({ page }) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export const upload =
  (name, file) =>
  async ({ page }) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, name).click();
    await (await chooser).setFiles(file);
  };

export const offline = ({ page }) => page.context().setOffline(true);

/**
 * A place to inspect, and the steps that lead there from the one before. `where` is the route's name, then any of
 * "+ File" for the source file of an open sheet and ", note".
 */
export const stop = (where, ...steps) => {
  const [, route, sheet] = where.match(/^(\w+)(?: \+ (\w+))?/);
  return { where, route, sheet, steps };
};
