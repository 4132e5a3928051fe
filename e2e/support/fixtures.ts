import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../server/test/support/testServer';
import { steadyTheHand } from './hands';
import { loadScreensNow } from './loading';

export const webRoot = fileURLToPath(new URL('../../dist/web/', import.meta.url));

/** Each test gets a real server of its own, serving the browser build. */
export const test = base.extend({
  /** Server settings, for `test.use({ environment: {...} })`. */
  environment: [{}, { option: true }],
  /** A database on disk, which the command line can share. */
  onDisk: [false, { option: true }],
  server: async ({ environment, onDisk }, provide) => {
    const server = await startTestServer({ environment, webRoot, onDisk });
    await provide(server);
    await server.stop();
  },
  context: async ({ context }, provide) => {
    context.once('page', steadyTheHand);
    const setOffline = context.setOffline.bind(context);
    context.setOffline = async (isOffline) => {
      if (isOffline) await Promise.allSettled(context.pages().map(loadScreensNow));
      await setOffline(isOffline);
    };
    await provide(context);
  },
  baseURL: ({ server }, provide) => provide(server.url),
});

/** For `test.use` where a test routes or watches requests: a service worker now and then hides them from Playwright. */
export const VISIBLE_REQUESTS = { serviceWorkers: 'block' };

/** Signs in through the screens, and returns the address. */
export const signIn = async (page, server, email = `${randomUUID()}@example.com`) => {
  await page.goto(server.url);
  await page.getByRole('textbox', { name: /e-mail/i }).fill(email);
  await page.keyboard.press('Enter');
  const codeField = page.getByRole('textbox', { name: /code/i });
  await codeField.waitFor();
  await codeField.fill(server.codeFor(email));
  await page.keyboard.press('Enter');
  await page.getByRole('tab', { name: 'Today' }).waitFor();
  return email;
};

export { expect };
