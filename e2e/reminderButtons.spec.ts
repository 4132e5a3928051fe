import { taskVersion } from '../server/test/support/records';
import { task, tick } from './steps/day';
import { openToday, setClocks } from './steps/plan';
import { expect, test } from './support/fixtures';

const at = (time) => `2027-01-06T${time}:00-05:00`;
const BUTTONS = ['All done', 'Remind me in 15 minutes'];
const doses = [1, 2, 3].map((number) =>
  taskVersion(`dose${number}`, '2027-01-04', { title: `Sample dose ${number}`, reminderTimes: ['08:00'] }),
);

/**
 * Chromium forgets a notification if the list is read while it is being shown. This counts the app's readings that
 * could do that, on a slow display, and gives the test a reading that cannot.
 */
const watchNotifications = () => {
  const { prototype } = ServiceWorkerRegistration;
  const { getNotifications, showNotification } = prototype;
  const watch = { showing: 0, readings: 0, unsafeReadings: 0 };
  prototype.showNotification = async function (...notification) {
    watch.showing += 1;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return showNotification.apply(this, notification).finally(() => (watch.showing -= 1));
  };
  prototype.getNotifications = function () {
    watch.readings += 1;
    watch.unsafeReadings += watch.showing;
    return getNotifications.call(this);
  };
  const readSafely = async () => {
    const registration = await navigator.serviceWorker.ready;
    return watch.showing > 0 ? undefined : getNotifications.call(registration);
  };
  Object.assign(window, { watch, readSafely });
};

const expectShown = (page, notifications) =>
  expect
    .poll(() =>
      page.evaluate(async () =>
        (await window.readSafely())?.map(({ body, actions }) => [
          body.split('\n').length,
          ...actions.map(({ title }) => title),
        ]),
      ),
    )
    .toEqual(notifications);

const returnToTab = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test.beforeEach(async ({ page, server, context }) => {
  await context.grantPermissions(['notifications']);
  await page.addInitScript(watchNotifications);
  await openToday(page, server, { time: at('07:50'), tasks: doses });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect(task(page, 'Sample dose 1')).toBeVisible();
  // Setting the reminders ends with a reading of those on show. The clock must not jump before that.
  const readings = await page.evaluate('watch.readings');
  await returnToTab(page);
  await expect.poll(() => page.evaluate('watch.readings')).toBeGreaterThan(readings);
  await setClocks(page, server, at('08:00'));
});

test('a reminder from the service worker has two buttons, and the first ticks its doses', async ({ page, context }) => {
  await page.clock.fastForward(30_000);
  await expectShown(page, [[3, ...BUTTONS]]);
  await tick(page, 'Sample dose 1');
  await expectShown(page, [[2, ...BUTTONS]]);

  await context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const press = new NotificationEvent('notificationclick', { notification, action: 'done' });
    // Only the browser's own events may ask the worker to stay alive.
    self.dispatchEvent(Object.assign(press, { waitUntil: () => undefined }));
  });
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expectShown(page, []);
});

test('a reminder that is shown as the patient returns to the tab can still be withdrawn', async ({ page }) => {
  await returnToTab(page);
  await expectShown(page, [[3, ...BUTTONS]]);
  for (const { title } of doses) await tick(page, title);
  await expectShown(page, []);
  expect(await page.evaluate('watch.unsafeReadings')).toBe(0);
});
