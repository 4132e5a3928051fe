import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '../server/test/support/testServer';
import { button, expectAccessible, field, openSettings, openTab } from './steps/controls';
import { expect, signIn, test, VISIBLE_REQUESTS, webRoot } from './support/fixtures';
import { bytesLoaded, SCREEN_FILES, screensLoaded } from './support/loading';

const NOT_LOADED = 'This page has not downloaded yet';
const screen = (page, name) => page.getByTestId(`screen-${name}`).filter({ visible: true });

const openOtherScreens = async (page) => {
  await button(page, 'Glucose').click();
  await expect(field(page, 'Blood glucose')).toBeVisible();
  await button(page, 'Back').click();
  for (const name of ['Progress', 'Journal', 'Learn']) {
    await openTab(page, name);
    await expect(screen(page, name).getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await openSettings(page);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
};

test('after one visit to the sign-in form the worker holds every screen, and they open after an offline start', async ({
  page,
  context,
  server,
}) => {
  await page.goto(server.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const kept = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => url.split('/').at(-1));
  });
  const scripts = readdirSync(join(webRoot, 'assets')).filter((name) => /^(?!zoneSearch).*\.js$/.test(name));
  expect(SCREEN_FILES.length).toBeGreaterThan(40);
  expect(kept).toEqual(expect.arrayContaining(scripts));

  await signIn(page, server);
  await context.setOffline(true);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await openOtherScreens(page);
});

test('a worker that could not be installed is installed once the connection is back', async ({
  page,
  context,
  server,
}) => {
  await context.route('**/service-worker.js', (route) => route.abort());
  const failed = page.waitForEvent('console', (message) => message.text().includes('will not open offline'));
  await page.goto(server.url);
  await failed;
  await context.unrouteAll();
  await context.setOffline(true);
  await context.setOffline(false);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});

test.describe('with no worker', () => {
  test.use(VISIBLE_REQUESTS);

  test('the page says that it is opening until its script arrives', async ({ page, server }) => {
    const script = new Promise((resolve) => page.route('**/assets/index-*.js', resolve));
    await page.goto(server.url, { waitUntil: 'commit' });
    await expect(page.getByRole('status')).toHaveText('Patient Protocol Opening…');
    await (await script).continue();
    await field(page, 'E-mail').waitFor();
    await expect(page.getByText('Opening…')).toHaveCount(0);
  });

  test('offline as soon as Today shows, a low reading gets its advice, and the rest loads on reconnecting', async ({
    page,
    context,
    server,
  }) => {
    // Stands in for the link, since `context.setOffline` here loads every screen first.
    await page.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', {
        get: () => 'isBack' in window || !document.querySelector('[data-testid="screen-Today"]'),
      }),
    );
    await signIn(page, server);
    await context.route('**/assets/*.js', (route) => route.abort());
    await page.evaluate(() => window.dispatchEvent(new Event('offline')));
    await button(page, 'Glucose').click();
    await field(page, 'Blood glucose').fill('45');
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toContainText('Get medical help now');
    // Past the time at which the other screens would have been asked for.
    await page.waitForTimeout(3000);

    await context.unrouteAll();
    await page.evaluate(() => Object.assign(window, { isBack: true }).dispatchEvent(new Event('online')));
    await screensLoaded(page);
    const loaded = await page.evaluate(
      `Promise.all(${JSON.stringify(SCREEN_FILES)}.map((file) => import('/assets/' + file))).then((all) => all.length)`,
    );
    expect(loaded).toBe(SCREEN_FILES.length);
  });

  test('a first visit takes under 0.5 MB to the sign-in form, and under 1 MB with every screen', async ({
    page,
    server,
  }) => {
    await page.goto(server.url);
    await field(page, 'E-mail').waitFor();
    const toSignIn = await bytesLoaded(page);
    expect(toSignIn).toBeGreaterThan(100_000);
    expect(toSignIn).toBeLessThan(500_000);
    await signIn(page, server);
    await screensLoaded(page);
    expect(toSignIn + (await bytesLoaded(page))).toBeLessThan(1_000_000);
  });

  test('a screen that cannot be fetched says so, leaves the others working, and opens after a retry', async ({
    page,
    server,
  }) => {
    await page.route('**/assets/Journal-*', (route) => route.abort());
    await signIn(page, server);
    await openTab(page, 'Journal');
    await expect(page.getByText(NOT_LOADED)).toBeVisible();
    await expectAccessible(page);

    // A reload would now end on the browser's own error page.
    await page.route(`${server.url}/`, (route) => route.abort());
    await button(page, 'Try again').click();
    await expect(page.getByText('There is still no connection.')).toBeVisible();
    await openTab(page, 'Today');
    await expect(page.getByText('No tasks yet')).toBeVisible();

    await page.unrouteAll();
    await openTab(page, 'Journal');
    await Promise.all([page.waitForEvent('load'), button(page, 'Try again').click()]);
    await openTab(page, 'Journal');
    await expect(screen(page, 'Journal').getByRole('heading', { name: 'Journal', exact: true })).toBeVisible();
  });

  test('when Today cannot be fetched after signing in, a retry goes on without a new code', async ({
    page,
    server,
  }) => {
    await page.route('**/assets/Tabs-*', (route) => route.abort());
    const signingIn = signIn(page, server);
    await expect(page.getByText(NOT_LOADED)).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await signingIn;
  });

  test('an open tab keeps every screen when a new release removes their files', async ({ page }) => {
    const root = mkdtempSync(join(tmpdir(), 'patient-protocol-web-'));
    cpSync(webRoot, root, { recursive: true });
    const server = await startTestServer({ webRoot: root });
    await signIn(page, server);
    await screensLoaded(page);
    rmSync(join(root, 'assets'), { recursive: true });
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await openOtherScreens(page);
    await server.stop();
    rmSync(root, { recursive: true });
  });
});
