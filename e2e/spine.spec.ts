import { button, expectAccessible, field, offlineBadge, openSettings, openTab } from './steps/controls';
import { addGlucose, addTask, editTask, enterGlucose, expectListedReading, task, tick } from './steps/day';
import { expect, signIn, test } from './support/fixtures';

test('check 1: a new account sees the empty message and Add task', async ({ page, server }) => {
  await signIn(page, server);
  await expect(page.getByText('No tasks yet — add your first task.')).toBeVisible();
  await expect(button(page, 'Add task')).toBeVisible();
  await expectAccessible(page);
});

test('check 3: three of four tasks done shows 75 %', async ({ page, server }) => {
  await signIn(page, server);
  for (const title of ['Walk', 'Stretch', 'Read', 'Meditate']) await addTask(page, title);
  for (const title of ['Walk', 'Stretch', 'Read']) await tick(page, title);
  await openTab(page, 'Progress');
  const today = page.getByRole('group', { name: 'Today', exact: true });
  await expect(today).toContainText('75 %');
  await expect(today).toContainText('3 of 4');
  await expectAccessible(page);
});

test('check 5: glucose 700 mg/dL is refused, and what was typed stays', async ({ page, server }) => {
  await signIn(page, server);
  await enterGlucose(page, '700');
  await expect(page.getByText('Value out of range')).toBeVisible();
  await expect(field(page, 'Blood glucose')).toHaveValue('700');
  await expect(page.getByText('700 mg/dL')).toHaveCount(0);
  await expectAccessible(page);
});

test('check 6: 90 mg/dL shows as 5.0 after switching to mmol/L', async ({ page, server }) => {
  await signIn(page, server);
  await addGlucose(page, '90');
  await openSettings(page);
  await page.getByRole('radio', { name: 'mmol/L' }).click();
  await openTab(page, 'Today');
  await expectListedReading(page, '5.0 mmol/L');
});

test('a tick and a reading made offline reach a second browser', async ({ page, context, browser, server }) => {
  const email = await signIn(page, server);
  await addTask(page, 'Walk');
  const before = await task(page, 'Walk').boundingBox();
  await context.setOffline(true);
  await expect(offlineBadge(page)).toBeVisible();
  expect(await task(page, 'Walk').boundingBox()).toEqual(before);
  await tick(page, 'Walk');
  await addGlucose(page, '92');

  await context.setOffline(false);
  await expect(offlineBadge(page)).toBeHidden();
  server.advanceClock(31_000);
  const patient = await server.signIn(email);
  await expect.poll(async () => (await patient.call('GET', '/readings')).body.items).toHaveLength(1);

  server.advanceClock(31_000);
  const second = await browser.newPage();
  await signIn(second, server, email);
  await expect(task(second, 'Walk')).toBeChecked();
  await expectListedReading(second, '92 mg/dL');
  await second.close();
});

test('a reload with no connection opens the app and loses nothing', async ({ page, context, server }) => {
  const email = await signIn(page, server);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await addTask(page, 'Walk');
  await tick(page, 'Walk');
  await addGlucose(page, '92');

  await page.reload();
  await expect(task(page, 'Walk')).toBeChecked();
  await expect(offlineBadge(page)).toBeVisible();
  await expectListedReading(page, '92 mg/dL');

  await context.setOffline(false);
  server.advanceClock(31_000);
  const patient = await server.signIn(email);
  await expect.poll(async () => (await patient.call('GET', '/completions')).body.items).toHaveLength(1);
});

test('signing out with unsent changes says how many, asks, and then erases them', async ({ page, context, server }) => {
  const email = await signIn(page, server);
  await context.setOffline(true);
  await addTask(page, 'Walk');
  await tick(page, 'Walk');
  await openSettings(page);
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('2 changes');
  await expectAccessible(page);
  await button(page, 'Stay signed in').click();

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('2 changes');
  await button(page, 'Erase and sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();

  await context.setOffline(false);
  server.advanceClock(31_000);
  await signIn(page, server, email);
  await expect(page.getByText('No tasks yet — add your first task.')).toBeVisible();
});

test('leaving a form with unsaved input asks first', async ({ page, server }) => {
  await signIn(page, server);
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Walk');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  const browserAsks = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await browserAsks).dismiss();
  await expect(field(page, 'Title')).toHaveValue('Walk');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(page.getByText('No tasks yet — add your first task.')).toBeVisible();
});

test('a supplement keeps its dose, routine and reminder, and can be deleted', async ({ page, server }) => {
  await signIn(page, server);
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Vitamin D3');
  await page.getByRole('radio', { name: 'Supplement' }).click();
  await field(page, 'Dose').fill('2000 IU');
  await page.getByRole('radio', { name: 'Evening' }).click();
  await button(page, 'Add reminder').click();
  await page.getByLabel('Reminder 1', { exact: true }).fill('20:15');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Evening' })).toContainText('2000 IU');

  await editTask(page, 'Vitamin D3');
  await expect(page.getByLabel('Reminder 1', { exact: true })).toHaveValue('20:15');
  await button(page, 'Delete task').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No tasks yet — add your first task.')).toBeVisible();
});
