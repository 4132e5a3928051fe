import { button, expectAccessible, field, offlineBadge, openSettings, openTab } from './steps/controls';
import { task } from './steps/day';
import { expect, signIn, test } from './support/fixtures';

const startAt = async (page, server, time) => {
  server.setClock(time);
  await page.clock.install({ time: new Date(time) });
  return signIn(page, server);
};

/** Headless Chromium shows no notifications, so this records what the page asks it to show. */
const recordNotifications = (page, permission) =>
  page.addInitScript((answer) => {
    const [shown, withdrawn] = [[], []];
    class Recorder {
      static permission = 'default';
      static requestPermission = async () => (Recorder.permission = answer);
      close = () => withdrawn.push(this.body);
      constructor(title, { body, tag, data }) {
        Object.assign(this, { body, tag, data });
        shown.push({ title, body, at: Date.now() });
      }
    }
    Object.assign(window, { shown, withdrawn, Notification: Recorder });
  }, permission);

const addVitamin = async (page) => {
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Vitamin D3');
  await page.getByRole('radio', { name: 'Supplement' }).click();
  await field(page, 'Dose').fill('2000 IU');
  await button(page, 'Add reminder').click();
  await page.getByLabel('Reminder 1', { exact: true }).fill('08:00');
  await button(page, 'Save').click();
};

const logMeal = async (page, type, description, date, time) => {
  await button(page, 'Meal').click();
  await page.getByRole('radio', { name: type }).click();
  await field(page, 'Description').fill(description);
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByLabel('Time', { exact: true }).fill(time);
  await button(page, 'Save').click();
};

const mealRow = (page, type) => page.getByRole('button', { name: new RegExp(`${type} ·`) });

test('acceptance check 2: a supplement appears under morning and is announced at 08:00', async ({ page, server }) => {
  await recordNotifications(page, 'granted');
  await startAt(page, server, '2027-01-06T07:50:00-05:00');
  await addVitamin(page);
  await expect(task(page.getByRole('group', { name: 'Morning' }), 'Vitamin D3')).toBeVisible();
  await page.waitForFunction(() => Notification.permission === 'granted');
  await expect(page.getByText('Reminders cannot reach you')).toBeHidden();
  await page.clock.runFor(1000);

  await page.clock.pauseAt(new Date('2027-01-06T07:59:59-05:00'));
  expect(await page.evaluate('shown')).toEqual([]);
  await page.clock.runFor(1000);
  expect(await page.evaluate('shown')).toEqual([
    {
      title: expect.stringMatching(/^Your Wednesday 8:00\sAM reminder$/),
      body: 'Vitamin D3, 2000 IU',
      at: Date.parse('2027-01-06T08:00:00-05:00'),
    },
  ]);

  await page.clock.resume();
  expect(await page.evaluate('withdrawn')).toEqual([]);
  await task(page, 'Vitamin D3').click();
  await expect.poll(() => page.evaluate('withdrawn')).toContain('Vitamin D3, 2000 IU');
});

test('denied notifications show a notice, and the tasks stay', async ({ page, server }) => {
  await recordNotifications(page, 'denied');
  await signIn(page, server);
  await addVitamin(page);
  await expect(page.getByText('This browser blocks reminders.')).toBeInViewport();
  await expect(task(page, 'Vitamin D3')).toBeVisible();
  await button(page, 'Help').click();
  await expect(page.getByText('This browser blocks notifications.')).toBeVisible();
});

test('acceptance check 4: breakfast at 07:00 after dinner at 21:00 is a short fast', async ({ page, server }) => {
  await startAt(page, server, '2027-01-06T09:00:00-05:00');
  await expect(page.getByText('The overnight fast is unknown')).toBeVisible();
  await logMeal(page, 'Dinner', 'Salmon', '2027-01-05', '21:00');
  await expect(page.getByText('Dinner saved. Ate within 3 h of bed.')).toBeVisible();

  await logMeal(page, 'Breakfast', 'Eggs and avocado', '2027-01-06', '11:00');
  await expect(page.getByText('That time has not come yet.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Time', { exact: true }).fill('07:00');
  await button(page, 'Save').click();
  await expect(mealRow(page, 'Breakfast')).toContainText('Fast under 12 h');
  await expect(page.getByText('Overnight fast: 10 h 0 min')).toBeVisible();

  await mealRow(page, 'Breakfast').click();
  await page.getByLabel('Time', { exact: true }).fill('09:00');
  await button(page, 'Save').click();
  await expect(mealRow(page, 'Breakfast')).toContainText('Within the guideline');

  await mealRow(page, 'Breakfast').click();
  await button(page, 'Delete meal').click();
  await button(page, 'Delete').click();
  await expect(page.getByText(/You reached 12 h at 9:00/)).toBeVisible();
  await expect(mealRow(page, 'Breakfast')).toBeHidden();
});

test('acceptance check 7: a meal logged offline syncs, and the badge clears', async ({ page, context, server }) => {
  const email = await startAt(page, server, '2027-01-06T13:00:00-05:00');
  // A second code for one address can be asked for only after a pause.
  server.advanceClock(60_000);
  const patient = await server.signIn(email);
  const stored = async () => (await patient.call('GET', '/meals')).body.items;
  await context.setOffline(true);
  await logMeal(page, 'Lunch', 'Chicken salad', '2027-01-06', '12:30');
  await expect(mealRow(page, 'Lunch')).toBeVisible();
  await expect(offlineBadge(page)).toBeVisible();
  expect(await stored()).toEqual([]);

  await context.setOffline(false);
  await expect.poll(stored).toMatchObject([{ description: 'Chicken salad', eatenAt: '2027-01-06T12:30:00-05:00' }]);
  await expect(offlineBadge(page)).toBeHidden();
});

test('a meal’s photo is kept offline, and uploaded on reconnect', async ({ page, context, server }) => {
  const email = await startAt(page, server, '2027-01-06T13:00:00-05:00');
  server.advanceClock(60_000);
  const patient = await server.signIn(email);
  const buffer = await page.screenshot();
  await context.setOffline(true);
  await button(page, 'Meal').click();
  await field(page, 'Description').fill('Chicken salad');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'lunch.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Save').click();
  await mealRow(page, 'Lunch').click();
  await expect(page.getByRole('img', { name: 'Photo of this meal' })).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await patient.call('GET', '/attachments')).body.items)
    .toMatchObject([{ contentType: 'image/jpeg' }]);
});

test('bedtime and time zone can be changed', async ({ page, server }) => {
  await signIn(page, server);
  await openSettings(page);
  await page.getByLabel('Bedtime').fill('23:30');
  await expectAccessible(page);
  await page.getByRole('button', { name: /Time zone/ }).click();
  await field(page, 'Search').fill('los angeles');
  await page.getByRole('button', { name: /^Los Angeles\s*California/ }).click();
  await expect(page.getByRole('button', { name: /Time zone.*Los Angeles/ })).toBeVisible();
  await openTab(page, 'Today');
  await expect(page.getByText(/Finish eating by 8:30\sPM/)).toBeVisible();
});

test('deleting the account needs the server, and signs out a second browser', async ({ page, browser, server }) => {
  const email = await signIn(page, server);
  server.advanceClock(60_000);
  const second = await browser.newPage();
  await signIn(second, server, email);
  const deleteAccount = async () => {
    await button(page, 'Delete account').click();
    await button(page, 'Delete everything').click();
  };

  await openSettings(page);
  await page.context().setOffline(true);
  await deleteAccount();
  await page.getByText('the deletion is not confirmed').click();
  await page.context().setOffline(false);
  await deleteAccount();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  await second.reload();
  await expect(button(second, 'Send code')).toBeVisible();
  await second.close();
});
