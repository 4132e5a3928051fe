import { completion, reading, taskVersion } from '../server/test/support/records';
import { saving } from '../server/src/records/recordStore';
import { button, field, openTab } from './steps/controls';
import { task } from './steps/day';
import { openToday, setClocks } from './steps/plan';
import { expect, signIn, test } from './support/fixtures';

const NOW = '2027-01-06T19:00:00-05:00';
const tasks = [taskVersion('walk', '2027-01-04', { title: 'Walk' }), taskVersion('read', '2027-01-04')];

/** The most looks that any one element takes on while the patient ticks a task, turns a day and opens some screens. */
const mostFrames = async (page, server) => {
  await openToday(page, server, { time: NOW, tasks, ticks: [completion('read', '2027-01-06')] });
  await page.evaluate(() => {
    window.looks = new Map();
    const note = ({ target, attributeName }) =>
      window.looks.set(target, (window.looks.get(target) ?? new Set()).add(target.getAttribute(attributeName)));
    const attributeFilter = ['style', 'stroke-dashoffset', 'd', 'height'];
    new MutationObserver((changes) => changes.forEach(note)).observe(document.body, { subtree: true, attributeFilter });
  });
  for (const act of [
    () => task(page, 'Walk').click(),
    () => button(page, 'Previous week').click(),
    () => openTab(page, 'Progress'),
    () => button(page, 'Whole history').click(),
  ]) {
    await act();
    await page.clock.runFor(1000);
  }
  return page.evaluate(() => Math.max(...[...window.looks.values()].map(({ size }) => size)));
};

test('rings, pages and the tab pill move', async ({ page, server }) => {
  expect(await mostFrames(page, server)).toBeGreaterThan(20);
});

test('with reduced motion, nothing does', async ({ page, server }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await mostFrames(page, server)).toBeLessThan(6);
});

test.describe('on a phone set to German', () => {
  test.use({ locale: 'de-DE' });

  test('dates, times and numbers are written the German way', async ({ page, server }) => {
    await setClocks(page, server, NOW);
    const { email, records } = await server.signIn();
    const ketone = { type: 'ketone', value: 1.5, unit: 'mmol/L', measuredAt: '2027-01-06T18:30:00-05:00' };
    await records.writeAll('server', [saving('readings', reading(ketone))]);
    server.advanceClock(31_000);
    await signIn(page, server, email);
    await expect(page.getByText('Mittwoch, 6. Januar')).toBeVisible();
    await button(page, 'Ketone').click();
    await expect(page.getByRole('button', { name: /1,5 mmol\/L.*18:30/ })).toBeVisible();
  });
});

test('a keyboard that lies over the page, as Safari’s does, hides neither the field nor Save', async ({
  page,
  server,
}) => {
  await signIn(page, server);
  await button(page, 'Meal').click();
  await field(page, 'Description').fill('Soup\n'.repeat(30));
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 300 });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  const foot = (locator) => locator.evaluate((node) => node.getBoundingClientRect().bottom);
  await expect.poll(() => foot(button(page, 'Save'))).toBeLessThan(300);
  await expect.poll(() => foot(field(page, 'Description'))).toBeLessThan((await button(page, 'Save').boundingBox()).y);
});

test.describe('a reminder that the service worker showed, as in Chrome on Android', () => {
  const tap = (worker) =>
    worker.evaluate(() => {
      const notification = { data: { date: '2027-01-05' }, close: () => {} };
      self.dispatchEvent(
        Object.assign(new Event('notificationclick'), { notification, waitUntil: (work) => work.catch(() => {}) }),
      );
    });

  test('opens its day in the open page', async ({ page, context, server }) => {
    await openToday(page, server, { time: NOW, tasks });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await openTab(page, 'More');
    await tap(context.serviceWorkers()[0]);
    await expect(page.getByText(/You are looking at Tuesday, January 5/)).toBeVisible();
  });

  test('opens the app on its day if it was closed', async ({ page, context, server }) => {
    await openToday(page, server, { time: NOW, tasks });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const [worker] = context.serviceWorkers();
    // A browser opens a window only for a real tap, so the test opens one and hands it to the worker.
    await worker.evaluate(() => {
      self.clients.openWindow = (url) => new Promise((resolve) => Object.assign(self, { opened: url, resolve }));
    });
    await page.goto('about:blank');
    await expect.poll(() => worker.evaluate(async () => (await self.clients.matchAll()).length)).toBe(0);
    await tap(worker);
    await expect.poll(() => worker.evaluate('self.opened')).toBeDefined();
    await page.goto(await worker.evaluate('self.opened'), { waitUntil: 'commit' });
    await expect.poll(() => worker.evaluate(async () => (await self.clients.matchAll()).length)).toBe(1);
    await worker.evaluate(async () => self.resolve((await self.clients.matchAll())[0]));
    await expect(page.getByText(/You are looking at Tuesday, January 5/)).toBeVisible();
    await expect(page).toHaveURL('/');
  });
});

test('a form does not open under the “Saved” of the one before', async ({ page, server }) => {
  await openToday(page, server, { time: NOW, tasks });
  await button(page, 'Journal').click();
  await field(page, 'Title').fill('A good walk');
  await button(page, 'Save').click();
  const banner = page.getByTestId('banners');
  await expect(banner).toContainText(/saved/i);
  await button(page, 'Ketone').click();
  await expect(field(page, 'Blood ketones')).toBeFocused();
  // Read once, since the banner would time out during a wait.
  expect(await banner.innerText()).toBe('');
});

test('a reading for an earlier day says so above its value', async ({ page, server }) => {
  await openToday(page, server, { time: NOW, tasks });
  await button(page, 'Previous week').click();
  await button(page, 'Glucose').click();
  const notice = page.getByText('This is for Wednesday, December 30, not for today.');
  await expect(notice).toBeInViewport();
  await field(page, 'Blood glucose').fill('97');
  await button(page, 'It is for today').click();
  await expect(notice).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /97 mg\/dL.*Jan 6/ })).toBeVisible();
  await expect(notice).toHaveCount(0);
});
